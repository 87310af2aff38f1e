/** By English title, so that a class which repeats every day has one entry. */
export const DESCRIPTIONS: Record<string, { en?: string; hu?: string }> = {
  'Opening Circle': {
    en: 'Meet your neighbours, light the fire and start the week together.',
    hu: 'Ismerd meg a szomszédaidat, gyújtsuk meg a tüzet, és induljon a hét!',
  },
  'Délibáb Zenekar': {
    en: 'Cimbalom, double bass and village tunes that wander off into jazz.',
    hu: 'Cimbalom, bőgő és falusi dallamok, amelyek rendre elkalandoznak a jazz felé.',
  },
  'Saffron Tide': {
    en: 'Warm bass and live flute for the first night under the stars.',
    hu: 'Meleg basszus és élő fuvola az első csillagos estére.',
  },
  'Juno Marrakesh': {
    en: 'Market recordings woven into slow, swaying grooves.',
    hu: 'Piaci zsivajból szőtt, lassan ringató ütemek.',
  },
  'Slow Lemonade': {
    en: 'Music for lying in the shade. Dancing is optional.',
    hu: 'Árnyékban heverészős zene. Táncolni ér, de nem muszáj.',
  },
  'Paloma Drift': {
    en: 'Two bags of sunny seven-inches and no plan at all.',
    hu: 'Két táskányi napsütötte kislemez, terv meg semmi.',
  },
  'Selin Aral': {
    en: 'Anatolian melodies over a pulse that never hurries.',
    hu: 'Anatóliai dallamok egy lüktetés fölött, amely sosem siet.',
  },
  'Velvet Meridian': {
    en: 'Deep chords and long blends. Stay for the last half hour.',
    hu: 'Mély akkordok, hosszú átkeverések. Az utolsó fél órát ki ne hagyd!',
  },
  'Night Heron': {
    en: 'A soft landing for everyone who is still awake.',
    hu: 'Puha landolás mindenkinek, aki még ébren van.',
  },
  'Pipacs Trió': { hu: 'Hegedű, brácsa, szaxofon. Ha tudod a szöveget, énekelj velük!' },
  'Low Sun Orchestra': {
    en: 'Nine musicians, one long piece, timed to the fading heat.',
    hu: 'Kilenc zenész egyetlen hosszú darabot játszik, amíg enyhül a hőség.',
  },
  'Szellő Kvartett': {
    en: 'Four friends who play old folk songs as if they were jazz standards.',
    hu: 'Négy barát, akik úgy játsszák a régi népdalokat, mintha jazzsztenderdek volnának.',
  },
  'Lumen Caravan': {
    en: 'Oud, hand drums and slow four-on-the-floor from a trio who build every set live, with no two nights alike.',
    hu: 'Úd, kézidobok és lassú négynegyed egy triótól, amely minden szettjét élőben rakja össze, így nincs két egyforma este.',
  },
  'Noor Delta': {
    en: 'Hushed vocals and heavy, patient bass to carry you to midnight.',
    hu: 'Suttogó ének és súlyos, ráérős basszus egészen éjfélig.',
  },
  'Kőrösi Ármin': {
    en: 'Twenty years of record hunting, boiled down to two hours.',
    hu: 'Húsz év lemezvadászat két órába sűrítve.',
  },
  'Moth & Lantern': {
    en: 'Back to back until the sky starts to pale.',
    hu: 'Felváltva pakolják a lemezeket, amíg derengeni nem kezd.',
  },
  'Lantern Release': {
    en: 'Ten quiet minutes while the lanterns float across the pond.',
    hu: 'Tíz perc csend, amíg a lampionok átúsznak a tavon.',
  },
  'Hajnal Sound System': {
    en: 'Hand-built speakers, a horn section and bass you feel in your ribs.',
    hu: 'Saját építésű hangfalak, fúvósok és olyan basszus, hogy a bordádban érzed.',
  },
  'Papaya Nights': {
    en: 'Glitter, strings and choruses that everybody somehow knows.',
    hu: 'Csillám, vonósok és refrének, amelyeket valahogy mindenki tud.',
  },
  'Caravan All Stars': {
    en: 'Whoever is still on site gets on stage for one last jam.',
    hu: 'Aki még itt van a fellépők közül, színpadra áll egy utolsó örömzenére.',
  },
  'Closing Circle': {
    en: 'We put out the fire together and say goodbye until next summer.',
    hu: 'Együtt eloltjuk a tüzet, és elbúcsúzunk jövő nyárig.',
  },
  'Mirage Unit': {
    en: 'Shimmering arpeggios wake up the Wadi as the sun goes down.',
    hu: 'Csillogó szintifutamok ébresztik a Wadit, ahogy lemegy a nap.',
  },
  Basalt: { en: 'Dark, dry and straight to the point.', hu: 'Sötét, száraz, és nem kertel.' },
  Lidérc: {
    en: 'Modular synths and a hurdy-gurdy. It should not work, but it does.',
    hu: 'Moduláris szintik és tekerőlant. Elvileg nem működhetne, mégis működik.',
  },
  'Orbit Nine': {
    en: 'Hypnotic loops that change so slowly you only notice an hour later.',
    hu: 'Hipnotikus loopok: olyan lassan változnak, hogy csak egy óra múlva tűnik fel.',
  },
  'Dust Radio': {
    en: 'Tape echo, crackling broadcasts and very low frequencies.',
    hu: 'Szalagos visszhang, recsegő rádióadások és nagyon mély hangok.',
  },
  Tűzmadár: {
    en: 'Drummers and fire dancers. Leave them some room at the front.',
    hu: 'Dobosok és tűztáncosok. Elöl hagyj nekik egy kis helyet!',
  },
  'Amber Static': {
    en: 'Big melodies, slow builds and a finale made for raised hands.',
    hu: 'Nagy dallamok, lassú építkezés, a végén pedig minden kéz a magasban.',
  },
  'Ferro & Ilka': { en: 'Four hands, three drum machines and no laptop.', hu: 'Négy kéz, három dobgép, laptop sehol.' },
  'Open Decks': {
    en: 'Bring a USB stick and sign up at the booth for fifteen minutes.',
    hu: 'Hozz egy pendrive-ot, iratkozz fel, és negyedórára tiéd a pult.',
  },
  'Salt Flats': {
    en: 'Wide, minimal techno for the biggest night of the week.',
    hu: 'Tágas, letisztult techno a hét legnagyobb éjszakájára.',
  },
  'Kobalt Dune': {
    en: 'Golden-hour melodies for legs that have danced for five days.',
    hu: 'Aranyórás dallamok öt napja táncoló lábaknak.',
  },
  'Sunrise Flow': {
    en: 'Wake up gently before the heat arrives. We have spare mats.',
    hu: 'Ébredj kíméletesen, mielőtt beüt a meleg. Matracot adunk.',
  },
  Breathwork: {
    en: 'An hour of guided breathing. Best before breakfast.',
    hu: 'Egy óra vezetett légzés. Reggeli előtt az igazi.',
  },
  'Yoga Nidra': {
    en: 'Lie down and listen. Nobody minds if you fall asleep.',
    hu: 'Csak feküdj le, és figyelj. Az sem baj, ha elalszol.',
  },
  'Acro Playground': {
    en: 'Learn to lift and be lifted. No partner or experience needed.',
    hu: 'Tanulj meg emelni és repülni! Nem kell hozzá se pár, se tapasztalat.',
  },
  'Ecstatic Dance': {
    en: 'No shoes, no phones, no talking. Just move.',
    hu: 'Se cipő, se telefon, se beszéd. Csak mozogj!',
  },
  'Sunset Yin': {
    en: 'Long, quiet holds while the sun sinks behind the dunes.',
    hu: 'Hosszan kitartott, csendes pózok, míg a nap lebukik a buckák mögé.',
  },
  'Gong Bath': {
    en: 'Bring a blanket, close your eyes and let five gongs wash over you.',
    hu: 'Hozz takarót, hunyd be a szemed, a többit bízd az öt gongra.',
  },
  Stargazing: {
    en: 'Catch the last of the Perseids with a telescope and hot tea.',
    hu: 'Csípd el az utolsó hullócsillagokat! Távcső és forró tea lesz.',
  },
  'Kora Meditation': {
    en: 'Twenty-one strings and an hour of stillness to end the week.',
    hu: 'Huszonegy húr és egy óra nyugalom a hét végére.',
  },
};
