export const light = {
  page: "#FBF9F5",
  card: "#FFFFFF",
  sidebar: "#F2EEE7",
  text: "#211E1A",
  secondary: "#645D53",
  action: "#1B5E9E",
  actionTint: "#E4EEF8",
  /** Copper means AI and nothing else. */
  ai: "#8F4A14",
  aiTint: "#F8EBDC",
  added: "#23693F",
  addedTint: "#E3F1E6",
  danger: "#B3263E",
  dangerTint: "#FBE8EA",
  onFill: "#FFFFFF",
  border: "#878074",
  divider: "#E3DDD2",
  hover: "#211E1A0D",
  scrim: "#12111066",
};

export type Palette = typeof light;

export const dark: Palette = {
  page: "#191816",
  card: "#242220",
  sidebar: "#121110",
  text: "#ECE7DF",
  secondary: "#ABA398",
  action: "#8BBDF0",
  actionTint: "#1B2B3C",
  ai: "#E5AE72",
  aiTint: "#33261A",
  added: "#86CC9C",
  addedTint: "#192D20",
  danger: "#F59AA6",
  dangerTint: "#3A1E22",
  onFill: "#121110",
  border: "#837C72",
  divider: "#36332F",
  hover: "#ECE7DF12",
  scrim: "#000000A6",
};
