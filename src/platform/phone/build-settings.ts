import * as z from 'zod';

const httpsAddress = z
  .url({ protocol: /^https$/, error: 'an https:// address' })
  .transform((address) => address.replace(/\/+$/, ''));
const phoneNumber = z
  .string('a phone number')
  .trim()
  .regex(/^\+?([ ().-]*\d){5,15}$/);

const environment = z.object({
  SEALBOOK_API_URL: httpsAddress,
  SEALBOOK_VIEWER_URL: httpsAddress,
  SEALBOOK_SUPPORT_PHONE: phoneNumber,
  SEALBOOK_SUPPORT_TEXT: phoneNumber,
  SEALBOOK_SUPPORT_EMAIL: z.email('an email address'),
});

/** Throws one line that names every setting at fault. None has a default. */
export function readBuildSettings(variables: Record<string, string | undefined>) {
  const { data, error } = environment.safeParse(variables);
  if (error) {
    const wanted = error.issues.map(({ path, message }) => `${path.join()} to ${message}`);
    throw new Error(`To build the app, set ${wanted.join(', ')}.`);
  }
  return {
    apiUrl: data.SEALBOOK_API_URL,
    viewerUrl: data.SEALBOOK_VIEWER_URL,
    support: {
      phone: data.SEALBOOK_SUPPORT_PHONE,
      text: data.SEALBOOK_SUPPORT_TEXT,
      email: data.SEALBOOK_SUPPORT_EMAIL,
    },
  };
}

export type PhoneBuild = ReturnType<typeof readBuildSettings>;
