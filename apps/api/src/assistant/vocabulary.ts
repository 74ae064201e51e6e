import type { ItemType } from "@ips/shared/goods";

// Words are lower case, without apostrophes. A phrase is joined with "_".

const CUES = {
  cost: "how_much cost costs costing price prices priced pricing pricelist charge charges rate rates fee fees tariff total expensive quote quotation the_damage_for the_damage_on set_me_back cheap cheapest",
  duration:
    "how_long how_much_longer how_soon how_fast how_quickly weeks days months transit duration timeframe timescale turnaround delivery_time delivery_times shipping_time shipping_times",
  when: `when whens what_days which_days how_often eta due expected expect date dates day week month weekend weekends tomorrow
    monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays sundays
    january february march april june july august september october november december jan feb christmas easter`,
  where: "where wheres whereabouts",
  progress:
    "status track tracking update updates news progress happening happened stage arrived delivered collected picked_up shipped sailed left landed reached confirmed late delayed delay how_far on_the_water on_the_way on_its_way departed dispatched received stuck",
  mine: "my our mine do_i_have have_i_got i_sent i_booked",
  /** Asks after the customer's own shipment without naming it. */
  arrivedYet:
    "is_it_there has_it_arrived has_it_left has_it_sailed where_is_it wheres_it any_news any_update any_updates",
  payment:
    "payment payments paid owe owing balance outstanding proof invoice bill bank transfer sort_code how_to_pay how_do_i_pay how_can_i_pay where_do_i_pay",
  alter: "cancel cancelling change changes changing amend rebook reschedule postpone",
  contact: "contact phone_number telephone_number your_number speak talk human complain complaint",
  mishap: "damaged broken lost missing stolen refund insured insurance",
  shipment:
    "shipment shipments parcel parcels package packages order orders booking bookings consignment goods stuff things items item cargo",
  collect:
    "collect collects collecting collection collections pick_up picking_up pickup pickups fetch schedule schedules timetable route routes van my_area our_area near_me my_postcode",
  deliver: "deliver delivers delivering delivery deliveries",
  cover:
    "cover covers covered coverage serve served operate towns cities areas places destinations locations villages rural",
  depot: "depot depots warehouse warehouses",
  send: "send sending ship ships shipping carry accept transport post",
  seal: "seal seals sealed sealing",
  code: "code codes pin qr otp digits digit six_digit password",
  duty: "duty duties customs tax taxes vat zimra import clearance",
  negation:
    "no not never without except excluding dont doesnt didnt isnt arent wasnt hasnt havent wont cant cannot",
  GBP: "pound pounds gbp sterling",
  EUR: "euro euros eur",
  GB: "uk england scotland wales britain united_kingdom northern_ireland",
  IE: "ireland eire",
  resides: "lives stays",
  either: "or",
  outOfZimbabwe: "from_zimbabwe from_zim",
  thanks: "thanks thank cheers",
  /** Changes no answer. */
  filler: `a an the i im id ive ill we me us you your youre u ur it its they them their this that these those there here is are am was be been
    being do does did has have had will would could can should may might shall to for from of in on at by with and also plus as if so
    what whats which who how hows many much any some all each per every about roughly approx approximately around usually normally
    typically generally usual normal typical average standard currently current now right_now at_the_moment today yet still already just
    please pls plz kindly hi hello hey hiya heya morning afternoon evening good ok okay sorry guys tell know let want wanna need like looking wondering wonder
    give show see check find out list get gets getting got go goes going come comes coming take takes taking make made arrive arrives
    arriving arrival reach until till before next upcoming available soonest earliest latest last recent time times home back over
    door doorstep address house zimbabwe zim sea altogether together including include included added add extra metal coded
    number ref reference info information details pay able possible offer service services main major other kind kinds sort
    types type household full piece pieces pack packs x area town city live stay based family mum mother long far exactly up
    use using put book way journey trip whole then really thinking planning hoping ask asking question quick one_of dear sir madam team mhoro salibonani
    ready packed waiting soon round again coming_up too as_well only even ever anywhere anything something somewhere someone
    advise confirm remind explain help idea estimate estimated rough sure whether but because into out down across via than very well
    mean means say said look looks think hope plan planned scheduled published regular often set work works run runs visit
    paying spend straight direct directly right place side people person customers company drivers driver by_ship boat ocean
    parents dad father mom sister brother aunt auntie uncle gran granny grandmother grandma gogo sekuru cousin wife husband son daughter
    kids children friend friends relatives folks recipient she he her him his living staying located theyre shes hes weve
    youll itll thats theres were filled moment present lately longer these_days why mate bro pal thx ta wat wot hw r n gonna
    mums moms dads mothers fathers sisters brothers amai baba`,
};

export type Cue = keyof typeof CUES;

const ITEMS: Record<ItemType, string> = {
  drum: "drum drums barrel barrels",
  trunk: "trunk trunks",
  box: "box boxes carton cartons",
  suitcase: "suitcase suitcases suit_case suit_cases",
  appliance:
    "appliance appliances fridge fridges fridge_freezer refrigerator freezer freezers cooker cookers stove stoves microwave microwaves dishwasher washing_machine washing_machines",
  furniture: "furniture sofa sofas couch wardrobe wardrobes bed beds table tables chair chairs",
  personal_effects: "personal_effects personal_belongings",
};

const COUNTS = "one two three four five six seven eight nine ten eleven twelve".split(" ");

export interface Locality {
  name: string;
  /** Goods are collected in the UK and Ireland, and delivered in Zimbabwe. */
  side: "collection" | "delivery";
}

export type Meaning = { cue: Cue } | { item: ItemType } | { count: number } | { place: Locality };

const entries = (words: string, meaning: Meaning): [string, Meaning][] =>
  words.split(/\s+/).map((word) => [word.replaceAll("_", " "), meaning]);

export const VOCABULARY: ReadonlyMap<string, Meaning> = new Map([
  ...Object.entries(CUES).flatMap(([cue, words]) => entries(words, { cue: cue as Cue })),
  ...Object.entries(ITEMS).flatMap(([item, words]) => entries(words, { item: item as ItemType })),
  ...COUNTS.flatMap((word, index) => entries(word, { count: index + 1 })),
  ...entries("single", { count: 1 }),
  ...entries("couple pair", { count: 2 }),
  ...entries("half_a_dozen half_dozen", { count: 6 }),
  ...entries("dozen", { count: 12 }),
]);
