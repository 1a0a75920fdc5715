import { PhoneApp } from '@/features/shell/PhoneApp';

import { Workbench } from './panel/Workbench';
import { services } from './services';

const routes = require.context('../../app', true, /\.tsx$/);

export function BrowserPhone() {
  return (
    <Workbench>
      <PhoneApp services={services} routes={routes} />
    </Workbench>
  );
}
