import { registerApp } from '@/app/registerApp';
import { createFakeBilling } from '@/dev/fakeBilling';
import { nativeServices } from '@/platform/native/services';

registerApp({ ...nativeServices, billing: createFakeBilling(nativeServices.clock) });
