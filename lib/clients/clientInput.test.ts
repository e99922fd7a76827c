import { buildNewClientInput } from '@/lib/clients/clientInput';
import { EMPTY_CLIENT_INPUT } from '@/lib/clients/clientSchema';

test.each([
  ['', {}],
  ['łucja nowak-lis ', { fullName: 'Łucja Nowak-Lis' }],
  ['Anke von Berg', { fullName: 'Anke von Berg' }],
  ['+48 600 111', { phone: '+48 600 111' }],
  ['marta@example.com', { email: 'marta@example.com' }],
])('the search text "%s" prefills %j', (searchText, expectedFields) => {
  expect(buildNewClientInput(searchText)).toEqual({ ...EMPTY_CLIENT_INPUT, ...expectedFields });
});
