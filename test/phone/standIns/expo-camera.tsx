import { randomUUID } from 'node:crypto';
import { Component, useCallback, useState } from 'react';

import { disk } from '../support/disk';
import { plainCopy } from '../support/plainCopy';

export const lens = { allowed: true, sees: new Uint8Array() as Uint8Array };

export function useCameraPermissions() {
  const [permission, setPermission] = useState<{ granted: boolean } | null>(null);
  const ask = useCallback(async () => {
    const answer = await Promise.resolve({ granted: lens.allowed });
    setPermission(answer);
    return answer;
  }, []);
  return [permission, ask];
}

export class CameraView extends Component<{ onCameraReady(): void }> {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync() {
    return { uri: plainCopy(lens.sees, disk.cache, 'Camera', `${randomUUID()}.jpg`) };
  }

  render() {
    return null;
  }
}
