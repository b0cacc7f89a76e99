export const CREDIT_SECTIONS = [
  {
    title: 'Products and ingredients',
    credits: [
      {
        name: 'Open Beauty Facts',
        license: 'Open Database License 1.0',
        text: 'Contains product and label information from Open Beauty Facts, © its contributors. Volunteers enter the labels and formulas change, so check the pack.',
        links: [
          {
            label: 'Visit the project',
            url: 'https://world.openbeautyfacts.org',
          },
          {
            label: 'Read the licence',
            url: 'https://opendatacommons.org/licenses/odbl/1-0/',
          },
        ],
      },
      {
        name: 'CosIng',
        license: '© European Union',
        text: "Ingredient names, functions, restrictions and bans come from the European Commission's database. The safety scores are ours, not the Commission's.",
        links: [
          {
            label: 'Search the database',
            url: 'https://ec.europa.eu/growth/tools-databases/cosing/',
          },
        ],
      },
    ],
  },
  {
    title: 'The hair scan',
    description: 'Our model learned from these. The app shows none of them.',
    credits: [
      {
        name: 'Photos of hair',
        license: 'No licence found',
        text: "Figaro1k, by U. R. Muhammad, M. Svanera, R. Leonardi and S. Benini (University of Brescia); kavyasreeb's Hair Type Dataset; and prajjwaldangal's curl pattern set.",
      },
      {
        name: 'Photos without hair',
        license: 'Mostly no licence found',
        text: "The Grocery Store Dataset (MIT License, © 2019 Marcus Klasson); Eli Schwartz's ImageNet samples; the Houses dataset, by Eman Ahmed and Mohamed Moustafa; 11K Hands, by Mahmoud Afifi; and sets of materials, pets and bald heads shared by rizky, WebsLord and D0men1c0. Some may be for non-commercial use only.",
      },
      {
        name: 'MobileNetV2',
        license: 'Apache License 2.0',
        text: "Google's image model guided the training of ours. It isn't part of Tresswise.",
      },
    ],
  },
  {
    title: 'Type and icons',
    credits: [
      {
        name: 'Cormorant Garamond',
        license: 'SIL Open Font License 1.1',
        text: 'The typeface of our headings, © The Cormorant Project Authors.',
      },
      { name: 'Ionicons', license: 'MIT License', text: 'The icons, © Ionic.' },
    ],
  },
];
