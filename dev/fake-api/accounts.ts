import type { AccessToken, Me, Pcc } from '../../src/services/api/types';

export const TEST_LOGIN = {
  email: 'priya@sahyadri.example',
  password: 'a test password',
};

export const TEST_TOKEN: AccessToken = {
  access_token: 'test-token',
  token_type: 'bearer',
  expires_in: 7200,
};

const CREATED_AT = '2026-04-01T04:30:00Z';

export function buildPcc(code: string, label = ''): Pcc {
  return { id: `pcc-${code}`, code, label, created_at: CREATED_AT };
}

type MeOverrides = Partial<Omit<Me, 'user' | 'agency'>> & {
  user?: Partial<Me['user']>;
  agency?: Partial<Me['agency']>;
};

/** An administrator of an agency with two PCCs, on 10 January 2027. */
export function buildMe({ user, agency, ...overrides }: MeOverrides = {}): Me {
  return {
    user: {
      id: 'user-priya',
      email: TEST_LOGIN.email,
      display_name: 'Priya Nair',
      role: 'admin',
      sub_agency_id: null,
      default_pcc: 'DEL1A2B',
      active: true,
      ...user,
    },
    agency: {
      id: 'agency-sahyadri',
      name: 'Sahyadri Journeys',
      iata_code: '14300000',
      gst_number: null,
      currency: 'INR',
      time_zone: 'Asia/Kolkata',
      mir_time_zone: 'utc',
      created_at: CREATED_AT,
      ...agency,
    },
    sub_agency: null,
    pccs: [buildPcc('DEL1A2B', 'Delhi'), buildPcc('BOM3C4D', 'Mumbai')],
    today: '2027-01-10',
    seconds_until_tomorrow: 50_000,
    support_email: 'support@farefold.example',
    ...overrides,
  };
}
