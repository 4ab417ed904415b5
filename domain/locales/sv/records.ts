export default {
  required: '{{label}} måste anges.',
  notText: '{{label}} måste vara text.',
  notNumber: '{{label}} måste vara ett tal.',
  notInteger: '{{label}} måste vara ett heltal.',
  tooLong: '{{label}} får ha högst {{maxLength, number}} tecken.',
  outOfRange:
    '{{label}} måste vara mellan {{minimum, number(useGrouping: false)}} och {{maximum, number(useGrouping: false)}}{{unitSuffix}}.',
  invalidId: 'Ett id måste vara ett UUID.',
  invalidTime: 'En tid måste ha formatet ISO 8601.',
  timeOutOfRange: 'En tid måste ligga mellan åren 0 och 9999.',
  invalidDeleted: 'Borttagen måste vara true eller false.',
  fields: {
    note: 'Anteckning',
    editor: 'Redigerare',
    changeId: 'Ändrings-id',
    serverTime: 'Servertid',
  },
} as const;
