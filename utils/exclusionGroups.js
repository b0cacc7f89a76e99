export const EXCLUSION_GROUPS = [
  {
    key: 'fragrance',
    icon: 'flower-outline',
    title: 'Fragrance',
    description: 'Parfum and each declared fragrance allergen',
  },
  {
    key: 'isothiazolinone',
    icon: 'flask-outline',
    title: 'Isothiazolinones',
    description: 'The preservatives MI and MCI',
  },
  {
    key: 'formaldehyde_releaser',
    icon: 'beaker-outline',
    title: 'Formaldehyde releasers',
    description: 'Preservatives such as DMDM hydantoin',
  },
  {
    key: 'coconut',
    icon: 'ellipse-outline',
    title: 'Coconut',
    description: 'The oil and ingredients named after it',
  },
  {
    key: 'wheat',
    icon: 'leaf-outline',
    title: 'Wheat',
    description: 'Wheat protein, starch and germ oil',
  },
  {
    key: 'protein',
    icon: 'link-outline',
    title: 'Protein',
    description: 'Keratin, silk and plant proteins',
  },
];
