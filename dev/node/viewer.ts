import { credentialsOf } from '../../src/core/account/credentials';
import type { SignInPorts } from '../../src/core/account/ports';
import { openViewerSession } from '../../src/core/account/viewer-session';

export const signInViewer = async (
  device: SignInPorts,
  email: string,
  password: string,
  onEnded = () => {},
) => openViewerSession(device, await credentialsOf(device.cryptography, email, password), onEnded);
