export default {
  language: {
    title: 'Language',
    system: 'Same as phone',
  },
} as const;
