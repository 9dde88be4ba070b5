import type { SeededRandom } from "./seededRandom";

const VOCABULARY_SIZE = 30_000;

function splitWords(text: string): string[] {
	return text.trim().split(/\s+/);
}

/** Most frequent first. */
const REAL_WORDS = splitWords(`
	the to and a of for in on with is at by call new plan not from buy check this it next we do
	meeting fix week review send team or ask be notes list up before after book pay date time out
	email order update test draft ideas monday friday today tomorrow budget design project report
	milk home work client launch sprint demo release invoice deadline goals agenda question answer
	bread eggs coffee rice pasta apples cheese butter tomatoes onions chicken dinner lunch recipe
	plumber dentist doctor rent insurance passport tickets flight hotel train packing holiday gift
	birthday party garden kitchen laundry dishwasher cleaning repair battery charger keys parcel
	login export import search server database cache deploy rollback feature bug ticket backlog
	roadmap customer feedback survey pricing revenue forecast hiring interview contract proposal
	slides workshop marketing campaign website newsletter analytics onboarding retro standup owner
	exam lecture chapter essay homework revision formula theorem proof matrix vector integral limit
	derivative function energy force velocity molecule reaction history grammar verbs vocabulary
	tuesday wednesday thursday saturday sunday january february march april june july september
	october november december morning evening weekend quarter month year first second last final
	write read finish start cancel confirm renew return collect prepare schedule discuss decide
	compare measure clean cook paint print sign share follow practise remember move add remove
	urgent later maybe done blocked waiting ready open closed small large quick simple important
	gym run yoga swim stretch sleep water walk bike guitar piano chords song film library museum
	café crème résumé naïve jalapeño straße mañana don't it's follow-up check-in q1 q2 q3 q4 v2 ok
	bank tax refund savings loan mortgage receipt expenses salary discount delivery supplier stock
	window door shelf table chair lamp carpet curtain boiler fridge oven paint screws drill ladder
	diagram layout colour font icon sketch prototype screen button menu header footer mobile tablet
	risk scope cost value metric target growth churn funnel segment channel partner market product`);

const ONSETS = splitWords("b br c ch cl d f fl g gr h j k l m n p pl pr qu r s sh st t th tr v w");
const VOWELS = splitWords("a a e e e i i o o u ea ou ai y");
const ENDINGS = splitWords("n r s t l d m ck nt st ng er ed es ing tion ment al ly le");

function createPseudoWord(random: SeededRandom): string {
	const syllables = Array.from(
		{ length: random.getInteger(1, 3) },
		() => random.pickItem(ONSETS) + random.pickItem(VOWELS),
	);
	return syllables.join("") + random.pickItem(ENDINGS);
}

/** Real words, then pronounceable ones that stand for the long tail of names and jargon. */
export function createVocabulary(random: SeededRandom): string[] {
	const words = new Set(REAL_WORDS);
	while (words.size < VOCABULARY_SIZE) words.add(createPseudoWord(random));
	return [...words];
}

export const GENERATED_CATEGORY_NAMES = splitWords(
	"Work Home Study Ideas Travel Health Finance Recipes",
);

export const GENERATED_TAG_NAMES = splitWords(`
	errands sprint todo meeting q1 q2 q3 q4 exam shopping urgent family design budget calculus
	physics spanish reading garden car kids house wedding fitness music books films gifts clients
	hiring roadmap retro bugs launch research writing chemistry history café diy pets taxes trips
	weekly someday archive sales support legal ops`);
