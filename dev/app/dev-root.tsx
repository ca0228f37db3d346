import { AppRoot } from '@baby-tracker/mobile/src/app-root';
import { ServicesContext } from '@baby-tracker/mobile/src/services/services';
import type { ComponentType } from 'react';

import { createDevServices } from './dev-services';
import { DevFrame } from './panel/dev-frame';
import { DevPanel } from './panel/dev-panel';

export async function createDevRoot(): Promise<ComponentType> {
  const services = await createDevServices();
  return function DevRoot() {
    return (
      <DevFrame
        panel={
          <ServicesContext value={services}>
            <DevPanel />
          </ServicesContext>
        }
      >
        <AppRoot services={services} />
      </DevFrame>
    );
  };
}
