import { registerApp } from '@/app/registerApp';
import { nativeServices } from '@/platform/native/services';

registerApp(nativeServices);
