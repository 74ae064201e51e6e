/** Labelled as the first ones are. Loosely worded, with real words that look like slips for known ones. */
export const EVERYDAY_QUESTIONS: Record<string, string[]> = {
  "comes to £930.00": ["hiya how much to send 3 drums and a suitcase to bulawayo"],
  "comes to £363.00": ["half a dozen boxes how much"],
  "comes to €720.00": ["what would 2 drums be in euros"],
  "London run": ["can u pick up from London next week"],
  own: ["is it there yet", "why hasn't my drum arrived", "sick of waiting, where on earth is my stuff"],
  "We have no proof of payment yet": [
    "did you get my payment",
    "how do i pay",
    "how much do I owe",
    "How much did my shipment cost?",
    "is {number} paid",
  ],
  "I cannot change a booking": ["Cancel my shipment", "can I change the address it's going to"],
  "Other places in Zimbabwe use a depot": [
    "my gogo lives in Murambinda, can you get it to her",
    "Do you deliver to Lusaka?",
  ],
  "contact details": ["what's your phone number"],
  "rather not guess": [
    "how much for a tablet",
    "price of 2 trucks",
    "how much to send beads",
    "can I send a charger",
    "is delivery free",
    "how much to deliver a drum to Lusaka",
    "will it arrive before easter if I send now",
  ],
};
