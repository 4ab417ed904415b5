export default {
  required: '{{label}} is required.',
  notText: '{{label}} must be text.',
  notNumber: '{{label}} must be a number.',
  notInteger: '{{label}} must be a whole number.',
  tooLong: '{{label}} can have at most {{maxLength, number}} characters.',
  outOfRange: '{{label}} must be between {{minimum}} and {{maximum}}{{unitSuffix}}.',
  invalidId: 'An id must be a UUID.',
  invalidTime: 'A time must be in ISO 8601 format.',
  timeOutOfRange: 'A time must be within the years 0 to 9999.',
  invalidDeleted: 'Deleted must be true or false.',
  fields: {
    note: 'Note',
    editor: 'Editor',
    changeId: 'Change id',
    serverTime: 'Server time',
  },
} as const;
