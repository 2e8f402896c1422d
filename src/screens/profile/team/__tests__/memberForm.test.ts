import { buildPcc, buildTeamMember } from '../../../../../dev/fake-api';
import { buildAssignment, buildMemberValues } from '../memberForm';

const AGENCY_PCCS = [buildPcc('DEL1A2B'), buildPcc('BOM3C4D')];

test('a default PCC outside the chosen PCCs is cleared', () => {
  const values = buildMemberValues(
    buildTeamMember({ pcc_codes: ['BOM3C4D'], default_pcc: 'DEL1A2B' }),
  );

  expect(buildAssignment(values, AGENCY_PCCS).default_pcc).toBeNull();
});

test('a chosen PCC that the agency has removed is dropped', () => {
  const values = buildMemberValues(
    buildTeamMember({ pcc_codes: ['BLR5E6F', 'DEL1A2B'] }),
  );

  expect(buildAssignment(values, AGENCY_PCCS).pcc_codes).toEqual(['DEL1A2B']);
});

test('a member whose only PCC was removed does not gain every PCC', () => {
  const values = buildMemberValues(buildTeamMember({ pcc_codes: [] }));

  expect(buildAssignment(values, AGENCY_PCCS).pcc_codes).toEqual([]);
});

test('an administrator has every PCC, whichever were chosen', () => {
  const values = buildMemberValues(
    buildTeamMember({ role: 'admin', pcc_codes: ['BOM3C4D'] }),
  );

  expect(buildAssignment(values, AGENCY_PCCS).pcc_codes).toBeNull();
});
