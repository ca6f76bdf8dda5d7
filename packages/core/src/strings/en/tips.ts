export default {
  title: 'Tips',
  articles: {
    address: {
      title: 'Finding your printer’s address',
      body: 'On a printer with a screen, look under Network or Wi-Fi for “IP address”: four numbers with dots between them. Without a screen, holding the Wi-Fi or information button usually prints a network page. Your router’s list of connected devices shows it too.\n\nRouters may hand out a different address after a while. To stop that, reserve the address for the printer in the router’s settings.',
    },
    notAnswering: {
      title: 'When the printer does not answer',
      body: 'Check that the phone and the printer are on the same Wi-Fi. A guest network keeps its devices apart, and a VPN can hide the printer from the phone.\n\nThen wake the printer by pressing one of its buttons. If it still does not answer, switch it off and on, and look up its address again.',
    },
    twoSided: {
      title: 'Long edge or short edge?',
      body: 'The edge is where the sheets would be bound. For upright pages that turn like a book, choose long edge. For wide pages that turn like a book, or upright ones that flip like a notepad, choose short edge.\n\nIf the backs come out upside down, choose the other edge.',
    },
    photos: {
      title: 'Photos without surprises',
      body: 'A phone photo is squarer than 4×6 paper, so a borderless print loses a strip from each long side. Preview shows what is kept. Printers also spray a little past the edge, so keep faces away from it.\n\nTo keep the whole picture, leave borders on. Set the paper type to Photo, so that the printer uses the right amount of ink.',
    },
  },
};
