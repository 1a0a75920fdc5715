// Made-up orders, model-labelled, as read on Friday, January 8, 2027 in California.

const at = (hour: number, minute = 0) => hour * 60 + minute;

/** Each has its text, what is read from it, and words that must stay in view. */
export const CONFIRMATIONS = {
  'a signing service’s form': [
    `Signing Confirmation

Order #: 4471902
Company: Bluebird Signing Services
Borrower: Jane Specimen
Phone: (916) 555-0142
Co-Borrower: Robert Specimen
Cell: 916.555.0177
Date: 01/12/2027
Time: 2:30 PM
Signing Address: 2570 Alder Grove Way, Sacramento, CA 95814
Loan Amount: $412,000.00
Fee: $150.00
Scanbacks required`,
    {
      signers: [
        { name: 'Jane Specimen', phone: '(916) 555-0142' },
        { name: 'Robert Specimen', phone: '(916) 555-0177' },
      ],
      ...{ date: '2027-01-12', minutes: at(14, 30), place: '2570 Alder Grove Way, Sacramento, CA 95814' },
      ...{ company: 'Bluebird Signing Services', orderNumber: '4471902', feeCents: 15000 },
    },
    ['Loan Amount', 'Scanbacks required'],
  ],

  'a forwarded email, with its own date and the sender’s address': [
    `---------- Forwarded message ---------
From: Harbor Title Co. <orders@harbortitle.example>
Date: Thu, Jan 7, 2027 at 9:14 AM
Subject: Notary confirmed - File 27-0193-KL
To: Dana Whitlock <dana@example.com>

Hi Dana,

Signers: Marisol & Tomás Quintero
Signer phone: 530-555-0119
Appointment: Monday, January 11, 2027 at 10:00 AM PST
Location: 88 Fern Hollow Rd
Davis, CA 95616
Property: 14 Lakeshore Ct, Tahoe City, CA 96145
Notary fee: $175

Thanks,
Kim Lau
Escrow Officer
Phone: (415) 555-0100
Address: 1 Pier Plaza, Oakland, CA 94607`,
    {
      signers: [{ name: 'Marisol Quintero', phone: '(530) 555-0119' }, { name: 'Tomás Quintero' }],
      ...{ date: '2027-01-11', minutes: at(10), place: '88 Fern Hollow Rd, Davis, CA 95616' },
      ...{ company: 'Harbor Title Co.', orderNumber: '27-0193-KL', feeCents: 17500 },
    },
    ['14 Lakeshore Ct', '(415) 555-0100'],
  ],

  'a portal’s page, with each label above its value': [
    `Order Number
SD-882014
Hiring Company
Keystone Closings LLC
Signing Date & Time
Wed, Jan 13, 2027
6:00 pm
Signing Location
Corner Bean Cafe
410 Mill St
Folsom, CA 95630
Consumer
Priya Raman
(279) 555-0163
Your Fee
$125.00
Special Instructions
Blue ink only. Drop at FedEx by 1/14.`,
    {
      signers: [{ name: 'Priya Raman', phone: '(279) 555-0163' }],
      ...{ date: '2027-01-13', minutes: at(18), place: 'Corner Bean Cafe, 410 Mill St, Folsom, CA 95630' },
      ...{ company: 'Keystone Closings LLC', orderNumber: 'SD-882014', feeCents: 12500 },
    },
    ['Blue ink only'],
  ],

  'a table in capitals, with surnames first': [
    `ORDER ID\t77120-B\tLOAN NUMBER\t0099182736
VENDOR\tNATIONWIDE NOTARY NETWORK
BORROWER 1\tOKAFOR, CHIDI E\tHOME PHONE\t9165550108
BORROWER 2\tDE LA CRUZ, ELENA\tCELL PHONE\t9165550109
CLOSING DATE\t2027-01-15\tCLOSING TIME\t09:00
CLOSING LOCATION\tSAME AS PROPERTY
PROPERTY ADDRESS\t7 QUAIL RUN DR, ELK GROVE, CA 95624
TOTAL FEE\t110.00`,
    {
      signers: [
        { name: 'Chidi E Okafor', phone: '(916) 555-0108' },
        { name: 'Elena de la Cruz', phone: '(916) 555-0109' },
      ],
      ...{ date: '2027-01-15', minutes: at(9), place: '7 QUAIL RUN DR, ELK GROVE, CA 95624' },
      ...{ company: 'NATIONWIDE NOTARY NETWORK', orderNumber: '77120-B', feeCents: 11000 },
    },
    ['0099182736'],
  ],

  'an automatic text': [
    'Bluebird Signing: You are confirmed for order #55821, refi with Hana Novak on 1/14 at 4pm, 1200 W Elm Ave Apt 3, Roseville, CA 95678. Pays $120. Questions? Call us at 800-555-0111. Reply STOP to opt out',
    {
      signers: [{ name: 'Hana Novak' }],
      ...{ date: '2027-01-14', minutes: at(16), place: '1200 W Elm Ave Apt 3, Roseville, CA 95678' },
      ...{ company: 'Bluebird Signing', orderNumber: '55821', feeCents: 12000 },
    },
    ['800-555-0111'],
  ],

  'an escrow officer’s text': [
    'Hey Dana its Kim at Harbor Title, can you do a seller signing tomorrow at 2? Sellers are Walt and June Ferris 916-555-0190, 45 Orchard Ln in Auburn. $200',
    {
      signers: [{ name: 'Walt Ferris', phone: '(916) 555-0190' }, { name: 'June Ferris' }],
      ...{ date: '2027-01-09', minutes: at(14), place: '45 Orchard Ln, Auburn' },
      ...{ company: 'Harbor Title', feeCents: 20000 },
    },
    ['seller signing'],
  ],

  'a law office’s letter': [
    `Dear Ms. Whitlock,

This confirms your appointment with our client, Eleanor V. Marsh, on Tuesday, January 19th at 11:15 a.m. at 900 Juniper Blvd, Suite 210, Sacramento, CA 95825. She can be reached at (916) 555-0133.
We agreed on a fee of $95.00, payable within 30 days. Please cite our file no. 2027-014.

Sincerely,
Ruth Adler
Adler & Boone LLP
(916) 555-0101`,
    {
      signers: [{ name: 'Eleanor V. Marsh', phone: '(916) 555-0133' }],
      ...{
        date: '2027-01-19',
        minutes: at(11, 15),
        place: '900 Juniper Blvd, Suite 210, Sacramento, CA 95825',
      },
      ...{ company: 'Adler & Boone LLP', orderNumber: '2027-014', feeCents: 9500 },
    },
    ['within 30 days'],
  ],

  'a service that names the title company, and itemizes its fee': [
    `From: "Summit Signings" <noreply@summit.example>
Sent: Friday, January 8, 2027 8:02 AM

*Confirmation Number:* 30918
*Title Company:* Old Mission Title
*Escrow #:* OM-55102
*Lender:* Redwood Mortgage
*Borrower(s):* Samuel O'Neil Jr., Grace O'Neil
*Borrower Phone:* +1 916 555 0155 / 916 555 0156
*Date/Time:* 1/20/27 5:30PM
*Address:* 31 Birch Ct, Lincoln, CA 95648
*Signing Fee:* $100.00
*eDoc Fee:* $25.00
*Total Fee:* $125.00`,
    {
      signers: [
        { name: "Samuel O'Neil Jr.", phone: '(916) 555-0155' },
        { name: "Grace O'Neil", phone: '(916) 555-0156' },
      ],
      ...{ date: '2027-01-20', minutes: at(17, 30), place: '31 Birch Ct, Lincoln, CA 95648' },
      ...{ company: 'Summit Signings', orderNumber: '30918', feeCents: 12500 },
    },
    ['Old Mission Title', 'OM-55102', 'eDoc Fee'],
  ],

  'a quoted reply in bullets': [
    `On Jan 6, 2027, at 3:41 PM, Lee Park wrote:
> Here are the details from Golden Oak Escrow:
>
> • Who - Bao Tran (cell 408-555-0171)
> • When - Sat Jan 16 @ noon
> • Where - 5 Canal St #12, West Sacramento, CA 95691
> • Pay - $140 incl. scanbacks
> • Ref # GO-7741`,
    {
      signers: [{ name: 'Bao Tran', phone: '(408) 555-0171' }],
      ...{ date: '2027-01-16', minutes: at(12), place: '5 Canal St #12, West Sacramento, CA 95691' },
      ...{ company: 'Golden Oak Escrow', orderNumber: 'GO-7741', feeCents: 14000 },
    },
    ['incl. scanbacks'],
  ],

  'sections that each have a name and a phone': [
    `ASSIGNMENT DETAILS
Job No. 100245 | Fee: $85 | Client: Meridian Settlement Group
Scheduled for: January 22, 2027, between 1:00 PM - 2:00 PM

ESCROW CONTACT
Name: Paula Grant
Phone: 213-555-0122

SIGNER INFORMATION
Name: Dmitri Volkov
Email: dv@example.com
Phone: 916-555-0188
Address: 640 Heron Way
City/State/Zip: Galt, CA 95632

Return documents to:
2 Market St, Los Angeles, CA 90012`,
    {
      signers: [{ name: 'Dmitri Volkov', phone: '(916) 555-0188' }],
      ...{ date: '2027-01-22', minutes: at(13), place: '640 Heron Way, Galt, CA 95632' },
      ...{ company: 'Meridian Settlement Group', orderNumber: '100245', feeCents: 8500 },
    },
    ['Paula Grant', '213-555-0122', '2 Market St'],
  ],

  'an order whose time is still open': [
    `Order 660412 has been assigned to you by Lantern Notary Services.
Signer: The Hale Family Trust; Miriam Hale, Trustee
Signing date: Jan 25
Signing time: TBD - call signer to schedule
Property address: 19 Vine St, Lodi, CA 95240
A $25 reduction applies to errors, and $50 to missed signatures.`,
    {
      signers: [{ name: 'Miriam Hale' }],
      date: '2027-01-25',
      company: 'Lantern Notary Services',
      orderNumber: '660412',
    },
    ['Hale Family Trust', 'TBD', '19 Vine St', '$25 reduction'],
  ],

  'a platform’s notice, with its signers in a list': [
    `Congratulations Dana!
You've been assigned the Martinez signing (#3387120) by Coastline Signing Co.

Signing Appointment
Tuesday, January 12 at 5:00 pm

1450 Paseo Del Sol, Chula Vista, CA 91910

Signers
Luis Martinez
M: (619) 555-0101
Ana Martinez
M: (619) 555-0102

Notary Fee
$110

Docs must be dropped by 1/13.`,
    {
      signers: [
        { name: 'Luis Martinez', phone: '(619) 555-0101' },
        { name: 'Ana Martinez', phone: '(619) 555-0102' },
      ],
      ...{ date: '2027-01-12', minutes: at(17), place: '1450 Paseo Del Sol, Chula Vista, CA 91910' },
      ...{ company: 'Coastline Signing Co.', orderNumber: '3387120', feeCents: 11000 },
    },
    ['dropped by 1/13'],
  ],

  'a relative’s text': [
    `Hi, I need a POA notarized for my mother Agnes Lindqvist today 6:30pm.
She is at 4001 J Street, Room 512, Sacramento
You can call me at 916-555-0150`,
    {
      signers: [{ name: 'Agnes Lindqvist' }],
      date: '2027-01-08',
      minutes: at(18, 30),
      place: '4001 J Street, Room 512, Sacramento',
    },
    ['POA', '916-555-0150'],
  ],

  'a calendar invitation from another time zone': [
    `Subject: HELOC signing for Noor Haddad (Order 91177)
When: Thursday, January 21, 2027 3:00 PM-4:00 PM EST
Where: 12 Cedar Loop, Rocklin, CA 95677
Ordered by: Atlas Lending
Rate: 90 USD`,
    {
      signers: [{ name: 'Noor Haddad' }],
      ...{ date: '2027-01-21', minutes: at(15), elsewhere: 'Thursday, January 21, 2027 3:00 PM-4:00 PM EST' },
      ...{
        place: '12 Cedar Loop, Rocklin, CA 95677',
        company: 'Atlas Lending',
        orderNumber: '91177',
        feeCents: 9000,
      },
    },
    ['HELOC'],
  ],
} as const;
