import { Platform } from 'react-native';

import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';
import type { HealthGateway } from '../services/device/health';

/** Both libraries can be imported on either platform: each loads native code only on its own. */
export const health: HealthGateway = Platform.OS === 'ios' ? healthKit : healthConnect;
