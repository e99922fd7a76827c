export * from '@/lib/database/schema/clients';
export * from '@/lib/database/schema/faceMaps';
export * from '@/lib/database/schema/photos';
export * from '@/lib/database/schema/procedures';
export * from '@/lib/database/schema/settings';
export * from '@/lib/database/schema/visits';
