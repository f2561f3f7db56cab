import { lazy } from 'react';
import { tabStack } from '../_components/tab-stack';

export default tabStack('GuardTab', { Scan: lazy(() => import('.')) });
