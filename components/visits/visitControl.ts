import type { Control } from 'react-hook-form';

import type { VisitInput, VisitValues } from '@/lib/visits/visitSchema';

export type VisitControl = Control<VisitInput, unknown, VisitValues>;
