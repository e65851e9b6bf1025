import type { AdPorts } from '@/model/ports/ads';

export const adPorts: AdPorts = {};
