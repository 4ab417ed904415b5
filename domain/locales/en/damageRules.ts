export default {
  trackEnclosesTooLittle: 'The track encloses less than 0.01 ha. Walk further around the area, or keep it as a line.',
} as const;
