export const mapColors = {
  areaFill: 'rgba(44, 61, 91, 0.06)',
  areaEdge: 'rgba(44, 61, 91, 0.45)',
};

export const inboxColors = {unread: '#DFE8F8'};
