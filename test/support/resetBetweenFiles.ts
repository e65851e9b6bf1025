// Test files share a worker process, so that libraries load and warm up once. This runs before each
// file, and gives it fresh project modules and the real globals.
import { vi } from 'vitest';

vi.resetModules();
vi.restoreAllMocks();
vi.unstubAllEnvs();
vi.useRealTimers();
