export const colors = {
  navy: '#2C3D5B',
  ink: '#1E2B4F',
  slate: '#41547A',
  page: '#F4F6FA',
  chip: '#F4F4F4',
  border: '#E5EAF2',
  outline: '#8391AB',
  white: '#FFFFFF',
  quiet: '#566583',
  quietOnNavy: '#C5CDDB',
  amber: '#F5B942',
  amberTint: '#FDF1D6',
  success: '#23753A',
  successTint: '#E6F4EA',
  successOnNavy: '#9BE0AE',
  warning: '#9A5200',
  error: '#C0302A',
  errorTint: '#FDECEA',
  errorOnNavy: '#FFC2BD',
  navyTint: '#E8EDF6',
  unread: '#DFE8F8',
  glass: 'rgba(255, 255, 255, 0.12)',
  glassBorder: 'rgba(255, 255, 255, 0.24)',
  doodle: 'rgba(255, 255, 255, 0.09)',
  scrim: 'rgba(14, 21, 40, 0.6)',
  clear: 'transparent',
};

// Each reads at 4.5 to 1 on its tint, and under white.
export const gameSystemColors = {
  board: {color: '#1C6E6A', tint: '#E0F2F0'},
  mtg: {color: '#6A3FA0', tint: '#EFE8F9'},
  pokemon: {color: '#B3372F', tint: '#FCE9E6'},
  yugioh: {color: '#875A08', tint: '#FAF0D7'},
  warhammer40k: {color: '#2F5C9E', tint: '#E4EDFA'},
};

// Browsing is light; editors, settings and the pickers are navy.
export const surfaces = {
  light: {
    page: colors.page,
    card: colors.white,
    field: colors.white,
    chip: colors.chip,
    tint: colors.navyTint,
    border: colors.border,
    fieldBorder: colors.outline,
    text: colors.ink,
    quiet: colors.quiet,
    accent: colors.warning,
    success: colors.success,
    warning: colors.warning,
    error: colors.error,
    action: colors.navy,
    onAction: colors.white,
  },
  navy: {
    page: colors.navy,
    card: colors.slate,
    field: colors.slate,
    chip: colors.glass,
    tint: colors.glass,
    border: colors.glassBorder,
    fieldBorder: colors.glassBorder,
    text: colors.white,
    quiet: colors.quietOnNavy,
    accent: colors.amber,
    success: colors.successOnNavy,
    warning: colors.amberTint,
    error: colors.errorOnNavy,
    action: colors.white,
    onAction: colors.navy,
  },
};

export const tones = {
  neutral: {color: colors.navy, tint: colors.navyTint},
  success: {color: colors.success, tint: colors.successTint},
  warning: {color: colors.warning, tint: colors.amberTint},
  error: {color: colors.error, tint: colors.errorTint},
  highlight: {color: colors.amber, tint: colors.navy},
};

export const mapColors = {
  areaFill: 'rgba(44, 61, 91, 0.06)',
  areaEdge: 'rgba(44, 61, 91, 0.45)',
};

// A medal's rim, from its lit edge to its shaded one.
export const metals = {
  bronze: {shine: '#F2C094', body: '#C67F45', shade: '#864C22'},
  silver: {shine: '#FBFCFE', body: '#B9C2D0', shade: '#737F94'},
  gold: {shine: '#FFF0B3', body: '#F5B942', shade: '#B0750F'},
  platinum: {shine: '#F2FEFF', body: '#A5DCEB', shade: '#6670C4'},
  unearned: {shine: '#EEF1F7', body: '#E5EAF2', shade: '#CFD6E3'},
};

// The ground behind each category's picture.
export const enamels = {
  hosting: '#2C3D5B',
  attending: '#1C6E6A',
  collecting: '#6A3FA0',
  community: '#2F5C9E',
  planning: '#23753A',
  chatting: '#A8336B',
  tournaments: '#9E2B25',
  toolbox: '#1E2B4F',
};

export const badgePaints = {
  earned: {light: '#FFF9EC', warm: '#F5B942', bright: '#F08A6C'},
  unearned: {
    light: '#B4BED0',
    warm: '#CBD3E1',
    bright: '#9FABC1',
    ground: '#F4F6FA',
  },
};

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32};
export const radii = {sm: 8, md: 12, lg: 16, xl: 20, header: 35, pill: 999};
export const TOUCH_SIZE = 44;

export const type = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  small: {fontSize: 14, lineHeight: 20},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
};

export const shadows = {
  card: '0px 2px 10px rgba(30, 43, 79, 0.08)',
  floating: '0px 6px 20px rgba(30, 43, 79, 0.22)',
};
