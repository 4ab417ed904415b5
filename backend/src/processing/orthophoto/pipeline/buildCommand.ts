import { buildKernels } from '../kernels/buildKernels.ts';
import { bundleOrthophotoWorker } from './bundleOrthophotoWorker.ts';

await buildKernels();
bundleOrthophotoWorker();
