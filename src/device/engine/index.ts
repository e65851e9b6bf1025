import type { EnginePorts } from '@/model/ports/engine';
import { engine } from './pageEngine';

export const enginePorts: EnginePorts = { engine };

export { engineViews } from './pageEngine';
