export default {
  trackEnclosesTooLittle: 'Spåret omsluter mindre än 0,01 ha. Gå längre runt området eller spara det som en linje.',
} as const;
