import type { me as english } from '../en/me';

export const me: typeof english = {
  roles: { staff: 'Personal', manager: 'Encargado', admin: 'Administración' },
  sections: { work: 'Trabajo', privacy: 'Privacidad y cuenta' },
  name: {
    edit: 'Editar nombre',
    label: 'Nombre',
    hint: 'Tus encargados lo ven junto a tus horas.',
    required: 'Escribe tu nombre.',
    saved: 'Nombre guardado',
  },
  myShifts: { title: 'Mis turnos', subtitle: 'Cuándo y dónde trabajas' },
  automaticClocking: { title: 'Marcación automática', subtitle: 'Permisos y recordatorios' },
  myData: { title: 'Mis datos', subtitle: 'Qué recopila Arrivo, y tu copia' },
  devices: { title: 'Dispositivos con sesión', subtitle: 'Cierra la sesión de un teléfono que ya no usas' },
  settings: { title: 'Ajustes de la organización', subtitle: 'Período de pago, zona horaria y reglas' },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'La marcación automática se detiene en este teléfono hasta que vuelvas a entrar.',
    onShift: 'Sigues en turno, y cerrar sesión no marca tu salida.',
    unsent: {
      one: 'Hay 1 marcación sin enviar. No contará en tus horas hasta que vuelvas a entrar en este teléfono.',
      other:
        'Hay %{count} marcaciones sin enviar. No contarán en tus horas hasta que vuelvas a entrar en este teléfono.',
    },
    confirm: 'Sí, cerrar sesión',
    confirmUnsent: 'Cerrar sesión de todos modos',
    cancel: 'Seguir con la sesión',
  },
  version: 'Arrivo %{version}',
};
