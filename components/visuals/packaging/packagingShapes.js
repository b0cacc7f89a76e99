// Coordinates are on a 200 by 200 canvas, centered on x = 100, standing on y = 176.

function buildBoxPath(width, top, bottom, topRadius = 0, bottomRadius = 0) {
  const left = 100 - width / 2;
  const right = 100 + width / 2;
  return (
    `M${left + topRadius} ${top}H${right - topRadius}Q${right} ${top} ${right} ${top + topRadius}` +
    `V${bottom - bottomRadius}Q${right} ${bottom} ${right - bottomRadius} ${bottom}` +
    `H${left + bottomRadius}Q${left} ${bottom} ${left} ${bottom - bottomRadius}` +
    `V${top + topRadius}Q${left} ${top} ${left + topRadius} ${top}Z`
  );
}

const createPart = (material, path) => ({ material, path });
const createBox = (material, ...box) =>
  createPart(material, buildBoxPath(...box));

const createPump = bottom => [
  createBox('metal', 6, bottom - 22, bottom - 9),
  createBox('cap', 21, bottom - 11, bottom, 2.5),
  createPart(
    'cap',
    `M93 ${bottom - 29}H119q6 0 9 6l-3.5 2q-2 -3 -6 -3H108v3H90v-5q0 -3 3 -3Z`
  ),
];

const createDropper = bottom => [
  createBox('cap', 14, bottom - 46, bottom - 17, 7),
  createBox('cap', 19, bottom - 22, bottom - 17, 2),
  createBox('metal', 25, bottom - 18, bottom, 2, 1),
];

/**
 * The silhouettes of each category. `parts` are drawn behind the `body`, and
 * `label` is the printable area.
 */
export const PACKAGING_SHAPES = {
  shampoo: [
    {
      body: buildBoxPath(58, 50, 176, 22, 8),
      parts: [
        createBox('metal', 22, 46, 52),
        createBox('cap', 26, 26, 47, 3, 1),
      ],
      label: { width: 46, top: 84, height: 74 },
      baseWidth: 58,
    },
    {
      body: 'M82 46H118C126 62 131 84 131 116C131 140 129 158 127 169Q126 176 119 176H81Q74 176 73 169C71 158 69 140 69 116C69 84 74 62 82 46Z',
      parts: [
        createPart(
          'cap',
          'M88 25H112Q115 25 115.5 28L118 47H82L84.5 28Q85 25 88 25Z'
        ),
      ],
      label: { width: 46, top: 86, height: 72 },
      baseWidth: 56,
    },
    {
      body: buildBoxPath(52, 44, 176, 7, 6),
      parts: [createBox('cap', 30, 25, 45, 3)],
      label: { width: 43, top: 72, height: 84 },
      baseWidth: 52,
    },
  ],
  conditioner: [
    {
      body: 'M65 33H135L123 143Q122 152 115 153H85Q78 152 77 143Z',
      parts: [
        createBox('body', 72, 25, 34, 1.5, 1),
        createBox('cap', 42, 152, 176, 1, 5),
      ],
      label: { width: 43, top: 54, height: 74 },
      baseWidth: 44,
    },
    {
      body: 'M70 33H130C130 70 126 110 124 150H76C74 110 70 70 70 33Z',
      parts: [
        createBox('body', 62, 25, 34, 3),
        createBox('cap', 48, 152, 176, 0, 3),
        createBox('metal', 48, 149, 153),
      ],
      label: { width: 42, top: 54, height: 76 },
      baseWidth: 50,
    },
  ],
  mask: [
    {
      body: buildBoxPath(104, 108, 176, 5, 14),
      parts: [
        createBox('metal', 98, 103, 110),
        createBox('cap', 108, 82, 105, 5, 2),
      ],
      label: { width: 78, top: 118, height: 47 },
      baseWidth: 100,
    },
    {
      body: 'M51 100H149L143 168Q142 176 134 176H66Q58 176 57 168Z',
      parts: [createBox('cap', 104, 82, 101, 4, 2)],
      label: { width: 70, top: 112, height: 52 },
      baseWidth: 90,
    },
    {
      body: buildBoxPath(88, 95, 176, 12, 10),
      parts: [
        createBox('cap', 72, 90, 97),
        createBox('metal', 80, 72, 92, 3, 2),
      ],
      label: { width: 68, top: 111, height: 53 },
      baseWidth: 88,
    },
  ],
  leave_in: [
    {
      body: buildBoxPath(48, 66, 176, 15, 6),
      parts: [
        createBox('cap', 14, 34, 52, 3),
        createPart('metal', 'M103 38h4v5h-4Z'),
        createBox('metal', 23, 50, 67, 2),
        createBox('glass', 27, 28, 66, 7),
      ],
      label: { width: 40, top: 92, height: 70 },
      baseWidth: 48,
    },
    {
      body: 'M90 68H110C112 82 127 86 127 104V169Q127 176 120 176H80Q73 176 73 169V104C73 86 88 82 90 68Z',
      parts: [
        createPart('metal', 'M112 41H118Q119 53 127 62Q115 58 112 41Z'),
        createPart('cap', 'M93 28H124V42H108V57H92Q93 45 84 43Q81 29 93 28Z'),
        createPart('metal', 'M124 30h6q2 0 2 2v6q0 2 -2 2h-6Z'),
        createBox('cap', 23, 56, 69, 2),
      ],
      label: { width: 44, top: 104, height: 61 },
      baseWidth: 54,
    },
  ],
  styler: [
    {
      body: buildBoxPath(66, 68, 176, 24, 9),
      parts: createPump(69),
      label: { width: 52, top: 98, height: 64 },
      baseWidth: 66,
    },
    {
      body: buildBoxPath(50, 58, 176, 8, 6),
      parts: createPump(59),
      label: { width: 42, top: 80, height: 80 },
      baseWidth: 50,
    },
  ],
  oil: [
    {
      body: buildBoxPath(56, 88, 176, 20, 8),
      parts: [createBox('body', 20, 80, 90), ...createDropper(84)],
      label: { width: 46, top: 110, height: 56 },
      baseWidth: 56,
    },
    {
      body: buildBoxPath(64, 92, 176, 6, 6),
      parts: [createBox('body', 20, 86, 94), ...createDropper(89)],
      label: { width: 50, top: 106, height: 57 },
      baseWidth: 64,
    },
    {
      body: 'M90 84H110C112 94 135 104 135 140C135 160 128 176 118 176H82C72 176 65 160 65 140C65 104 88 94 90 84Z',
      parts: createDropper(85),
      label: { width: 44, top: 112, height: 54 },
      baseWidth: 54,
    },
  ],
};
