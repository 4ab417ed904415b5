export default {
  required: '{{label}} on pakollinen tieto.',
  notText: '{{label}}: anna teksti.',
  notNumber: '{{label}}: anna luku.',
  notInteger: '{{label}}: anna kokonaisluku.',
  tooLong: '{{label}} voi olla enintään {{maxLength, number}} merkkiä.',
  outOfRange:
    '{{label}}: anna arvo väliltä {{minimum, number(useGrouping: false)}}–{{maximum, number(useGrouping: false)}}{{unitSuffix}}.',
  invalidId: 'Tunnisteen on oltava UUID.',
  invalidTime: 'Ajan on oltava ISO 8601 -muodossa.',
  timeOutOfRange: 'Ajan on oltava vuosien 0 ja 9999 välillä.',
  invalidDeleted: 'Poistotiedon on oltava true tai false.',
  fields: {
    note: 'Muistiinpano',
    editor: 'Muokkaaja',
    changeId: 'Muutoksen tunniste',
    serverTime: 'Palvelimen aika',
  },
} as const;
