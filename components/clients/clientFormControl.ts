import type { Control } from 'react-hook-form';

import type { ClientInput, ClientValues } from '@/lib/clients/clientSchema';

export type ClientFormControl = Control<ClientInput, unknown, ClientValues>;
