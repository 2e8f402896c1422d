import type {
  Agency,
  BrandColor,
  SettingsValues,
  SubAgency,
} from '../services/api/types';

/** The name of each brand colour, in the order of the palette. */
export const BRAND_COLOR_NAMES = {
  '#14509e': 'blue',
  '#0f5c63': 'teal',
  '#1d5c34': 'green',
  '#8a3b0a': 'rust',
  '#9b1c2c': 'red',
  '#82205e': 'plum',
  '#4b3591': 'violet',
  '#2b3340': 'graphite',
} as const satisfies Record<BrandColor, string>;

export const BRAND_COLORS = Object.keys(BRAND_COLOR_NAMES) as BrandColor[];

interface Identity {
  name: string;
  addressParts: string[];
  contactParts: string[];
  supportNote: string;
}

interface BrandingImages {
  logo: string | null;
  headerBanner: string | null;
  footerBanner: string | null;
}

export interface Branding extends Identity {
  iataCode: string | null;
  gstNumber: string | null;
  /** Data URIs; null when an image is absent or switched off. */
  images: BrandingImages;
}

interface BrandingSource {
  settings: SettingsValues;
  agency: Agency;
  subAgency: SubAgency | null;
  /** The data URI of each URL that `listBrandingImageUrls` returns. */
  imageDataUris: Record<string, string | undefined>;
}

function selectImageUrls(
  settings: SettingsValues,
  subAgency: SubAgency | null,
): BrandingImages {
  const { toggles } = settings;
  return {
    logo: toggles.show_logo ? (subAgency ?? settings).logo_url : null,
    headerBanner: toggles.show_header_banner
      ? settings.header_banner_url
      : null,
    footerBanner: toggles.show_footer_banner
      ? settings.footer_banner_url
      : null,
  };
}

function resolveIdentity(
  { texts }: SettingsValues,
  subAgency: SubAgency | null,
): Identity {
  if (subAgency) {
    return {
      name: subAgency.name,
      addressParts: [subAgency.address1, subAgency.address2],
      contactParts: [subAgency.phone, subAgency.email],
      supportNote: '',
    };
  }
  return {
    name: texts.agency_name,
    addressParts: [texts.address1, texts.address2, texts.city],
    contactParts: [texts.phone, texts.email, texts.website],
    supportNote: texts.support_note,
  };
}

/** Returns the upload URLs of the images that documents print. */
export function listBrandingImageUrls(
  settings: SettingsValues,
  subAgency: SubAgency | null,
): string[] {
  const urls = Object.values(selectImageUrls(settings, subAgency));
  return [...new Set(urls.filter(url => url !== null))];
}

/** A sub-agency's details replace the agency's, even where they are empty. */
export function resolveBranding({
  settings,
  agency,
  subAgency,
  imageDataUris,
}: BrandingSource): Branding {
  const urls = selectImageUrls(settings, subAgency);
  const getDataUri = (url: string | null) =>
    url === null ? null : (imageDataUris[url] ?? null);
  return {
    ...resolveIdentity(settings, subAgency),
    iataCode: agency.iata_code,
    gstNumber: agency.gst_number,
    images: {
      logo: getDataUri(urls.logo),
      headerBanner: getDataUri(urls.headerBanner),
      footerBanner: getDataUri(urls.footerBanner),
    },
  };
}
