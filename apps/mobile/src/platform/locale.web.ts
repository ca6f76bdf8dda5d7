export const region: string | undefined = new Intl.Locale(navigator.language).maximize().region;
