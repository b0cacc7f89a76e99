// These statements describe the server's behavior. See docs/privacy.md.
export const PRIVACY_SECTIONS = [
  {
    title: 'What we collect, and why',
    facts: [
      {
        icon: 'person-outline',
        title: 'Your account',
        text: 'Your email signs you in, and your time zone sets your Journey days and reminders. Name and gender are optional and never affect a match.',
      },
      {
        icon: 'camera-outline',
        title: 'Photos',
        text: "Scan photos are analysed on our own server to read your hair. Check-in photos show your progress. We remove their location data, and we don't train on them.",
      },
      {
        icon: 'sparkles-outline',
        title: 'Your hair and products',
        text: 'Scan and test results, chemical treatment, exclusions, your shelf and saved labels give you matches, warnings and a routine. Journey notes are just for you.',
      },
      {
        icon: 'bag-outline',
        title: 'Shopping',
        text: "Your cart, addresses and orders get products to your door. You enter your card on the payment provider's page, and we never see it.",
      },
      {
        icon: 'chatbubble-ellipses-outline',
        title: 'Feedback',
        text: 'Your message and screenshot help us improve the app. If you are signed in, they are kept with your account.',
      },
      {
        icon: 'globe-outline',
        title: 'Your internet address',
        text: "We count requests from it to prevent abuse. It isn't saved with your account.",
      },
    ],
  },
  {
    title: 'Who sees it',
    facts: [
      {
        icon: 'people-outline',
        title: 'Our editors',
        text: 'They see your orders, with your email and delivery address, and your feedback, without either. They cannot open your scan or check-in photos, hair profile, exclusions, Journey or shelf.',
      },
      {
        icon: 'cube-outline',
        title: 'Those who help us deliver',
        text: 'The payment provider gets the order number and amount, the carrier your name and address, and our mail service the emails that we send you.',
      },
      {
        icon: 'eye-off-outline',
        title: 'Never advertisers or trackers',
        text: 'Everyone sees the same ads. The app has no analytics or crash-reporting service.',
      },
    ],
  },
  {
    title: 'How long we keep it',
    facts: [
      {
        icon: 'time-outline',
        title: 'Until you delete it',
        text: '“Delete my data” in Settings erases your account within 30 days. “Download my data” gives you a copy whenever you like.',
      },
      {
        icon: 'receipt-outline',
        title: 'Orders, for longer',
        text: 'After deletion we keep them without your name or address, as long as the law requires. We also keep the date of your request, with nothing that identifies you.',
      },
      {
        icon: 'phone-portrait-outline',
        title: 'On this phone',
        text: 'A copy lets you read offline. Signing out removes it, along with the photos and downloads that the app holds.',
      },
    ],
  },
];
