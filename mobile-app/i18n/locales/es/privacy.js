export const privacyMessages = {
  privacy: {
    title: 'Solo entre los dos',
    intro:
      'Kissmile no tiene anuncios ni analíticas, y no muestra tus datos a ningún otro usuario.',
    facts: {
      account: {
        title: 'Tu perfil',
        body: 'Tu pareja ve tu apodo, género, cumpleaños, zona horaria y besitos. No se le muestra el correo o número con el que entras.',
      },
      shared: {
        title: 'Lo compartido',
        body: 'Tú y tu pareja ven todas las peticiones, fotos, deseos, tarjetas, eventos y vales. Una botella sigue oculta hasta que llega.',
      },
      location: {
        title: 'Tu ubicación',
        body: 'Solo se graba mientras conduces en un viaje, y esa ruta se guarda con el viaje. Tu pareja también ve los puntos de una petición, pero no tus lugares guardados. Google o Apple dibuja el mapa, y por eso sabe qué zona miras.',
      },
      cycle: {
        title: 'Tu registro menstrual',
        body: 'Es tuyo. Tu pareja solo lo ve mientras lo compartes. Si dejas de hacerlo, su teléfono borra su copia la próxima vez que se conecte.',
      },
      notifications: {
        title: 'Notificaciones',
        body: 'Las que pasan por Apple o Google no nombran personas, lugares ni artículos. Un recordatorio del periodo solo dice «Tienes un recordatorio».',
      },
      server: {
        title: 'En el servidor',
        body: 'Todo esto se guarda en tu servidor de Kissmile. No está cifrado de extremo a extremo, así que quien administra ese servidor podría leerlo.',
      },
      phone: {
        title: 'En este teléfono',
        body: 'Se guarda una copia para que la app funcione sin señal. Al cerrar sesión se borra.',
      },
      deletion: {
        title: 'Si te vas',
        body: 'El historial compartido se elimina 30 días después de desvincularte. Al eliminar tu cuenta, lo tuyo se borra al instante. Un archivo exportado se queda con quien lo exportó.',
      },
    },
  },
  export: {
    title: 'Una copia de todo',
    intro: 'Un archivo JSON, para guardarlo o llevarlo a otra parte.',
    facts: {
      own: {
        title: 'Lo tuyo',
        body: 'Tu perfil, registro menstrual, lugares guardados, besitos y medallas.',
      },
      shared: {
        title: 'Lo compartido',
        body: 'Cada petición con su ruta o foto, los deseos, tarjetas, eventos y vales, y el registro menstrual de tu pareja si lo comparte contigo.',
      },
      safety: {
        title: 'Guárdalo bien',
        body: 'El archivo no tiene contraseña. Kissmile borra su propia copia la próxima vez que se inicie.',
      },
    },
    formerCouple:
      'El archivo incluye también el historial de un vínculo anterior. Disponible hasta: {{when}}',
    unsent_one: 'Hay un cambio sin enviar. El archivo solo incluye lo que se ha enviado.',
    unsent_other:
      'Hay {{count, number}} cambios sin enviar. El archivo solo incluye lo que se ha enviado.',
    start: 'Crear mi archivo',
    preparing: 'Reuniendo tus datos…',
    progress: '{{size}} por ahora…',
    ready: 'Tu archivo está listo ({{size}}).',
    share: 'Guardar o compartir',
    failed:
      'No se ha podido completar el archivo. Revisa tu conexión y el espacio libre, y vuelve a intentarlo.',
    shareFailed: 'Ese archivo ya no se puede compartir. Crea uno nuevo.',
    first: 'Exportar antes mis datos',
  },
  unpair: {
    title: 'Terminar el vínculo',
    intro: 'Se aplica al instante, para los dos.',
    facts: {
      cancelled: {
        title: 'Lo pendiente se detiene',
        body: 'Se cancelan las peticiones pendientes y las botellas en camino. Se devuelven los besitos de los vales pendientes.',
      },
      shared: {
        title: '30 días para exportar',
        body: 'El historial compartido sale de la app. Cada uno puede exportarlo durante 30 días, y después se elimina.',
      },
      own: {
        title: 'Lo tuyo se queda',
        body: 'Tus besitos, medallas, lugares y registro menstrual siguen en tu exportación, y vuelven cuando te vincules de nuevo. {{name}} ya no podrá ver ese registro.',
      },
    },
    action: 'Desvincularme de {{name}}',
    confirmTitle: '¿Desvincular ahora?',
    confirmBody: 'No se puede deshacer. Un vínculo nuevo empieza con el historial vacío.',
    confirm: 'Sí, desvincular',
    keep: 'Mantener el vínculo',
  },
  deleteAccount: {
    title: 'No se puede deshacer',
    intro: 'Tu cuenta se elimina al instante, sin forma de recuperarla.',
    facts: {
      own: {
        title: 'Lo tuyo se elimina',
        body: 'Tu perfil, acceso, registro menstrual, lugares guardados, besitos y medallas.',
      },
      created: {
        title: 'También lo que añadiste',
        body: 'Tus peticiones, fotos, deseos, tarjetas, eventos y vales, y las rutas que condujiste, también en vínculos anteriores.',
      },
      partner: {
        title: 'Tu vínculo termina',
        body: 'Tu pareja conserva su registro menstrual y sus besitos, y tiene 30 días para exportar lo que añadió.',
      },
    },
    word: 'ELIMINAR',
    wordLabel: 'Escribe {{word}} para confirmar',
    wordMissing: 'Primero escribe la palabra {{word}}.',
    action: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirm: 'Eliminarla para siempre',
    keep: 'Conservar mi cuenta',
    deleted: 'Tu cuenta se ha eliminado.',
  },
};
