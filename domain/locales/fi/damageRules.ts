export default {
  trackEnclosesTooLittle: 'Jälki rajaa alle 0,01 ha. Kierrä aluetta pidemmälle tai tallenna jälki viivana.',
} as const;
