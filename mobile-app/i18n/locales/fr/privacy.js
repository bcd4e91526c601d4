export const privacyMessages = {
  privacy: {
    title: 'Rien que vous deux',
    intro:
      'Kissmile n’a ni publicité ni mesure d’audience, et ne montre tes données à aucun autre utilisateur.',
    facts: {
      account: {
        title: 'Ton profil',
        body: 'Ta moitié voit ton surnom, ton genre, ta date de naissance, ton fuseau horaire et tes bisous. Ton identifiant ne lui est pas montré.',
      },
      shared: {
        title: 'Ce que vous partagez',
        body: 'Vous voyez tous les deux les demandes, photos, envies, cartes, événements et bons. Une bouteille reste cachée jusqu’à son arrivée.',
      },
      location: {
        title: 'Ta position',
        body: 'Elle n’est enregistrée que lorsque tu conduis pour un trajet, et ce tracé reste avec le trajet. Ta moitié voit aussi les repères d’une demande, mais pas tes lieux enregistrés. Google ou Apple affiche la carte, et sait donc quelle zone tu regardes.',
      },
      cycle: {
        title: 'Ton suivi des règles',
        body: 'Il t’appartient. Ta moitié ne le voit que tant que tu le partages. Si tu arrêtes, son téléphone efface sa copie à la connexion suivante.',
      },
      notifications: {
        title: 'Notifications',
        body: 'Celles qui passent par Apple ou Google ne nomment ni personne, ni lieu, ni article. Un rappel de règles dit seulement « Tu as un rappel ».',
      },
      server: {
        title: 'Sur le serveur',
        body: 'Tout cela est stocké sur votre serveur Kissmile, sans chiffrement de bout en bout. La personne qui le gère pourrait donc le lire.',
      },
      phone: {
        title: 'Sur ce téléphone',
        body: 'Une copie est gardée pour que l’app marche sans réseau. La déconnexion l’efface.',
      },
      deletion: {
        title: 'Si tu pars',
        body: 'L’historique commun est supprimé 30 jours après la fin du lien. Supprimer ton compte efface aussitôt ce qui est à toi. Un fichier exporté reste à la personne qui l’a exporté.',
      },
    },
  },
  export: {
    title: 'Une copie de tout',
    intro: 'Un seul fichier JSON, à garder ou à emporter ailleurs.',
    facts: {
      own: {
        title: 'Ce qui est à toi',
        body: 'Ton profil, ton suivi des règles, tes lieux, tes bisous et tes médailles.',
      },
      shared: {
        title: 'Ce que vous partagez',
        body: 'Chaque demande avec son tracé ou sa photo, les envies, cartes, événements et bons, et le suivi des règles de ta moitié s’il est partagé avec toi.',
      },
      safety: {
        title: 'Garde-le à l’abri',
        body: 'Le fichier n’a pas de mot de passe. Kissmile supprime sa propre copie au prochain démarrage.',
      },
    },
    formerCouple:
      'Le fichier contient aussi l’historique d’un lien précédent. Date limite : {{when}}',
    unsent_one:
      'Une modification n’a pas encore été envoyée. Le fichier ne contient que ce qui l’a été.',
    unsent_other:
      '{{count, number}} modifications n’ont pas encore été envoyées. Le fichier ne contient que ce qui l’a été.',
    start: 'Créer mon fichier',
    preparing: 'Collecte des données…',
    progress: 'Déjà {{size}}…',
    ready: 'Ton fichier est prêt ({{size}}).',
    share: 'Enregistrer ou partager',
    failed:
      'Le fichier n’a pas pu être terminé. Vérifie ta connexion et l’espace libre, puis réessaie.',
    shareFailed: 'Ce fichier ne peut plus être partagé. Crées-en un nouveau.',
    first: 'Exporter d’abord',
  },
  unpair: {
    title: 'Mettre fin à votre lien',
    intro: 'C’est immédiat, pour vous deux.',
    facts: {
      cancelled: {
        title: 'Ce qui est en cours s’arrête',
        body: 'Les demandes en cours et les bouteilles en route sont annulées. Les bons à honorer sont remboursés.',
      },
      shared: {
        title: '30 jours pour exporter',
        body: 'Votre historique quitte l’app. Chacun peut l’exporter pendant 30 jours, puis il est supprimé.',
      },
      own: {
        title: 'Ce qui est à toi reste',
        body: 'Tes bisous, médailles, lieux et ton suivi des règles restent dans ton export, et reviennent avec un nouveau lien. {{name}} ne voit plus ce suivi.',
      },
    },
    action: 'Fin du lien avec {{name}}',
    confirmTitle: 'Délier maintenant ?',
    confirmBody: 'C’est définitif. Un nouveau lien commence avec un historique vide.',
    confirm: 'Oui, délier',
    keep: 'Garder le lien',
  },
  deleteAccount: {
    title: 'C’est définitif',
    intro: 'Ton compte est supprimé aussitôt, sans moyen de le restaurer.',
    facts: {
      own: {
        title: 'Ce qui est à toi est supprimé',
        body: 'Ton profil, ton identifiant, ton suivi des règles, tes lieux, tes bisous et tes médailles.',
      },
      created: {
        title: 'Ce que tu as ajouté aussi',
        body: 'Tes demandes, photos, envies, cartes, événements et bons, et les tracés des trajets où tu conduisais, y compris dans tes liens précédents.',
      },
      partner: {
        title: 'Ton lien prend fin',
        body: 'Ta moitié garde son suivi et ses bisous, et a 30 jours pour exporter ses propres ajouts.',
      },
    },
    word: 'SUPPRIMER',
    wordLabel: 'Tape {{word}} pour confirmer',
    wordMissing: 'Tape d’abord le mot {{word}}.',
    action: 'Supprimer mon compte',
    confirmTitle: 'Supprimer ton compte ?',
    confirm: 'Supprimer pour de bon',
    keep: 'Garder mon compte',
    deleted: 'Ton compte a été supprimé.',
  },
};
