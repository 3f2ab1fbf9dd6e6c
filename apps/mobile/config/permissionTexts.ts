/** The reasons that iOS shows in its permission prompts, by language and Info.plist key. */
export const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Arrivo checks your location when you clock in, to note which of your workplaces you are at.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Arrivo clocks you in when you arrive at work and out when you leave, even when the app is closed. It only does this around your shifts, and your employer never sees where else you go.',
    NSMotionUsageDescription: 'Arrivo does not use your motion or fitness activity.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Arrivo comprueba tu ubicación cuando marcas la entrada, para anotar en cuál de tus lugares de trabajo estás.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Arrivo marca tu entrada al llegar al trabajo y tu salida al irte, aunque la app esté cerrada. Solo lo hace en torno a tus turnos, y tu empresa nunca ve a qué otros lugares vas.',
    NSMotionUsageDescription: 'Arrivo no usa tus datos de movimiento ni de actividad física.',
  },
};
