// A table, since engines name zones differently and an archive's pages are made again and compared.

const ZONES: [names: RegExp, standardOffsetMinutes: number, standard: string, daylight?: string][] = [
  [/^America\/(Puerto_Rico|St_Thomas)$/, -240, 'AST'],
  [
    /^(America\/(Chicago|Menominee|North_Dakota\/\w+|Indiana\/(Knox|Tell_City))|US\/Central)$/,
    -360,
    'CST',
    'CDT',
  ],
  [
    /^(America\/(New_York|Detroit|Indianapolis|Louisville|(Indiana|Kentucky)\/\w+)|US\/Eastern)$/,
    -300,
    'EST',
    'EDT',
  ],
  [/^(America\/(Denver|Boise|Phoenix)|US\/(Mountain|Arizona))$/, -420, 'MST', 'MDT'],
  [/^(America\/Los_Angeles|US\/Pacific)$/, -480, 'PST', 'PDT'],
  [/^(America\/(Anchorage|Juneau|Metlakatla|Nome|Sitka|Yakutat)|US\/Alaska)$/, -540, 'AKST', 'AKDT'],
  [/^(Pacific\/Honolulu|America\/Adak|US\/Hawaii)$/, -600, 'HST', 'HDT'],
  [/^Pacific\/Pago_Pago$/, -660, 'SST'],
  [/^Pacific\/(Guam|Saipan)$/, 600, 'ChST'],
];

/** "PST", for a zone of the United States whose offset agrees. An offset alone could be PDT or Arizona's MST. */
export function zoneName(utcOffsetMinutes: number, timeZone = ''): string | undefined {
  const zone = ZONES.find(([names]) => names.test(timeZone));
  if (!zone) return undefined;
  const [, standardOffset, standard, daylight] = zone;
  return { [standardOffset]: standard, [standardOffset + 60]: daylight }[utcOffsetMinutes];
}
