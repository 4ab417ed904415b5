export default {
  language: {
    title: 'Kieli',
    system: 'Puhelimen kieli',
  },
} as const;
