import type { onsite as english } from '../en/onsite';

export const onsite: typeof english = {
  title: 'Presentes ahora',
  updated: 'Actualizado: %{time}',
  updatedLive: 'En vivo · actualizado: %{time}',
  counts: { onShift: 'En turno', onBreak: 'En descanso', late: 'Sin llegar' },
  showMap: 'Ver mapa',
  showList: 'Ver lista',
  mapLabel: 'Mapa de tus sitios con el número de personas en cada uno',
  search: 'Buscar personas o sitios',
  noSite: 'Sin sitio',
  memberCount: { one: '1 persona presente', other: '%{count} personas presentes' },
  since: { onShift: 'Desde %{time}', onBreak: 'En descanso desde %{time}' },
  sections: {
    late: 'Con turno, sin llegar',
    missed: 'Sin entrada hoy',
    expected: 'Más tarde',
    clockedOut: 'Ya salieron',
    off: 'Libres hoy',
  },
  due: 'Entrada: %{time}',
  lastSync: 'Última sincronización: %{time}',
  neverSynced: 'Su teléfono aún no se ha sincronizado',
  clockedOutAt: 'Salida: %{time}',
  off: {
    vacation: 'Vacaciones',
    sick: 'Ausencia por enfermedad',
    unpaid: 'Ausencia sin sueldo',
    other: 'Ausencia',
    notScheduled: 'Sin turno',
  },
  empty: {
    title: 'No hay nadie en turno',
    message: 'Las personas aparecen aquí en cuanto marcan su entrada.',
    noSitesMessage: 'Agrega tu primer sitio y la entrada de tu equipo se marcará al llegar.',
    addSite: 'Agregar un sitio',
  },
};
