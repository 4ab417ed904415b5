import type { LayerImport, LayerRecord, LayerRepository } from '@latvus/backend/repositories/layerRepository.ts';

export function createMemoryLayerRepository(): LayerRepository {
  const importByKey = new Map<string, LayerImport>();
  const sharedLayerById = new Map<string, LayerRecord>();
  const getKey = (teamId: string, layerId: string): string => `${teamId}/${layerId}`;
  return {
    findImport: async (teamId, layerId) => importByKey.get(getKey(teamId, layerId)),
    listImports: async (teamId) => [...importByKey.values()].filter((layerImport) => layerImport.teamId === teamId),
    async upsertImport(layerImport) {
      importByKey.set(getKey(layerImport.teamId, layerImport.layerId), layerImport);
    },
    async updateImport({ teamId, layerId, uploadId }, fields) {
      const key = getKey(teamId, layerId);
      const current = importByKey.get(key);
      if (current?.uploadId === uploadId && current.state === 'processing')
        importByKey.set(key, { ...current, ...fields });
    },
    async deleteImport(teamId, layerId) {
      importByKey.delete(getKey(teamId, layerId));
    },
    listShared: async () => [...sharedLayerById.values()].filter(({ deleted }) => !deleted),
    async saveShared(layer) {
      sharedLayerById.set(layer.id, layer);
    },
  };
}
