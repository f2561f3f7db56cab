import { lazy } from 'react';
import { prepareQrDecoder } from '@/services/qr-decoder';
import { tabStack } from '../_components/tab-stack';

const Scan = lazy(async () => (await Promise.all([import('.'), prepareQrDecoder()]))[0]);

export default tabStack('GuardTab', { Scan });
