export const color = {
  text: "#15191C",
  textSecondary: "#56616B",
  page: "#FFFFFF",
  sunken: "#F5F7F6",
  line: "#E1E6E4",
  outline: "#C5CDCA",
  /** 3:1 on white, so that a field can be found in sunlight. */
  inputLine: "#879199",
  scrim: "rgba(21, 25, 28, 0.5)",
  /** Too light for text: bars, dots and ticks only. */
  greenGraphic: "#12A15B",
  greenButton: "#0A7540",
  greenText: "#075E34",
  greenTint: "#E7F6EE",
  greenTrack: "#C3E5D2",
  noticeText: "#664D00",
  noticeTint: "#FFF7DC",
  errorText: "#9B2317",
  errorTint: "#FCECE9",
} as const;

export const fontSize = { title: 24, cardTitle: 18, control: 16, body: 14, caption: 12 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, card: 16, pill: 999 } as const;

export const touch = { least: 44, primary: 52 } as const;

export const cardShadow = "0 2px 10px rgba(21, 25, 28, 0.09)";
