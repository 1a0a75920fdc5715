import { PhoneApp } from '@/features/shell/PhoneApp';

import { InOneTab } from './InOneTab';
import { Workbench } from './panel/Workbench';
import { services } from './services';

const routes = require.context('../../app', true, /\.tsx$/);

export function BrowserPhone() {
  return (
    <Workbench>
      <InOneTab>
        <PhoneApp services={services} routes={routes} />
      </InOneTab>
    </Workbench>
  );
}
