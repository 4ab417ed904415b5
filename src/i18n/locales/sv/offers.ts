export default {
  language: {
    title: 'Språk',
    system: 'Som telefonen',
  },
} as const;
