import { wordsOf } from './name-keys';

const wordSet = (words: string): Set<string> => new Set(wordsOf(words));

/** A line with one of these is about a call. */
export const CALL_WORDS =
  wordSet(`zoom teams webex skype hangout hangouts facetime whatsapp discord slack huddle
  gotomeeting jitsi whereby bluejeans chime twitch youtube online virtual virtuell webinar livestream call dial
  videocall videokonferenz visio telefon telephone phone passcode meet`);

/** Offices name their rooms after cities. */
export const ROOM_WORDS =
  wordSet(`room rm boardroom meetingroom conf mtg vc pod booth raum konferenzraum besprechungsraum
  meetingraum seminarraum sitzungszimmer besprechungszimmer zimmer saal sala salle salon zaal vergaderzaal vergaderruimte
  mötesrum møterom mødelokale konferensrum rum neuvotteluhuone переговорная переговорка зал seats pax`);

/** The street's name follows these: Rue de Rome. */
export const STREET_OPENERS =
  wordSet(`rue avenue av avda avenida avinguda boulevard bd blvd bulevar place quai allée chemin route
  cours impasse via viale corso piazza piazzale largo calle carrer carrera paseo passeig plaza plaça camino carretera rua
  praça travessa alameda estrada ul ulica aleja strada calea jalan jl ул улица проспект`);

/** The street's name comes before these: Oxford Street. */
export const STREET_CLOSERS =
  wordSet(`street st road rd avenue ave boulevard blvd drive dr lane ln way place pl square sq court
  ct terrace parkway pkwy highway hwy close crescent strasse str platz allee weg ring cd caddesi ул улица`);

/** Businesses are named after other cities: Café Berlin. */
export const BUSINESS_OPENERS = wordSet(
  'hotel café caffè restaurant ristorante pizzeria bar club pension hostal little',
);
export const BUSINESS_CLOSERS = wordSet(
  'pizza kebab grill kitchen restaurant café bar pub bakery sushi deli nails fried suite',
);

export const AIRPORT_WORDS =
  wordSet(`airport terminal flight gate intl flughafen flug aéroport aeropuerto aeroporto luchthaven
  lufthavn flygplats lotnisko havalimanı аэропорт vol vuelo`);

/** The destination follows these. */
export const TOWARDS_WORDS = wordSet('to nach in near vers naar till');

/** Words that sit beside a city's name and leave it a city. */
export const FILLER_WORDS =
  wordSet(`office offices hq büro oficina bureau campus downtown central centre center city old town
  university universität stadium festival convention conference messe expo resort marathon hostel airbnb
  hilton marriott hyatt sheraton westin ibis novotel mercure radisson scandic intercontinental
  international greater area near in to trip visit hbf hauptbahnhof station centraal centrale cedex chome shi ku gu si kota kec kecamatan
  kabupaten regency district amphoe mueang muang chang wat tambon г город d ch a co county`);

export const CITY_SUFFIXES = wordSet('市 都 町 村');
export const REGION_SUFFIXES = wordSet('県 府 省 道 路 街 通');

/** Capitals that are not airports in a calendar. */
export const NOT_AIRPORT_CODES =
  wordSet(`tbd tba tbc ooo wfh pto usa uae gym spa bar bbq ceo cto all the and for new day off out mum mom
  dad our car bus vip pre can man sat sun mon tue wed thu fri jan feb mar apr may jun jul aug sep oct nov dec est pst cet gmt utc`);

/** Everyday words and first names that are also some place's name. They count only with a country or postcode beside them. */
export const ORDINARY_WORDS =
  wordSet(`home house office work remote anywhere everywhere somewhere nowhere here there away abroad none
  unknown various other tba tbd tbc na no yes ok all any the and for of at on my our your his her new old big little main
  north south east west upper lower central centre center city town village country countryside downtown uptown midtown
  beach lake river sea ocean coast bay island mountain mountains hill hills valley forest woods park garden gardens farm ranch
  camp campsite campground cabin cottage chalet lodge resort hotel hostel motel inn villa apartment flat castle palace tower
  bridge market mall shop store bank post school college university campus library church temple chapel mission hospital clinic
  dentist doctor gym pool spa studio lab garage kitchen lobby lounge cafeteria canteen hall auditorium theatre theater cinema
  museum stadium arena field court club bar pub cafe restaurant airport station terminal port harbor harbour marina gate
  building site onsite offsite client customer factory plant warehouse headquarters branch desk mobile cell link meeting
  conference convention summit congress training retreat workshop holiday vacation wedding party christmas easter summer winter
  spring lunch dinner golf ski train bus car boat cruise road street place plaza square union liberty independence enterprise
  commerce industry energy hope friendship paradise surprise welcome normal progress university grand royal international
  national federal general standard best deal sale sales march may august sunday monday friday man men male mum mom mama
  papa dad oma opa nan nana grandma grandpa parents family friends hause zuhause haus büro arbeit urlaub schule küche casa
  oficina trabajo playa campo maison chez bureau ufficio lavoro thuis kantoor hem hjem kontor dom дом дома офис дача
  hilton marriott hyatt sheraton westin ibis mercure radisson apple google amazon microsoft oracle delta
  anna maria marie david george james john paul peter martin mary sara sarah laura julia emma alice ada eva lena nina tom sam
  max ben dan alex mike kim lee ali nancy helena regina elizabeth alexandra tyler gary eugene frederick lawrence norman henderson`);
