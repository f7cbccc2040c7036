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
