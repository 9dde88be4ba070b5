import { EMPTY_FILTER } from "@/domain/archiveQuery";
import { readMatchTitles } from "@/test/searchPages";
import { type EntryFixture, openTestArchive } from "@/test/testArchive";

type Case = [kind: string, query: string, entry: string | EntryFixture];

async function classifyMatch(query: string, entry: string | EntryFixture) {
	const { services, addEntry } = await openTestArchive();
	await addEntry({ title: "∎", ...(typeof entry === "string" ? { ocrText: entry } : entry) });
	const { titles, closeTitles } = await readMatchTitles(services.search, {
		text: query,
		filter: EMPTY_FILTER,
	});
	return { isExact: titles.length > 0, isClose: closeTitles.length > 0 };
}

describe("exact search", () => {
	it.each<Case>([
		["another case", "MILK", "buy milk"],
		["accents in the text", "CREME", "Crème brûlée"],
		["accents in the query", "crè", "creme brulee"],
		["decomposed text", "crème", "Cre\u0300me"],
		["a sharp s", "strasse", "Straße 4"],
		["stroked letters", "lodz sondag", "Łódź søndag"],
		["a final sigma inside a word", "ΚΟΣ", "κόσμος"],
		["a Turkish i", "ISTANBUL kirmizi", "İstanbul kırmızı"],
		["a ligature", "office", "oﬃce"],
		["full-width forms", "ｑ３", "Q3"],
		["decomposed Hangul", "회의", "주간 회의록".normalize("NFD")],
		["half-width kana", "ガス", "ｶﾞｽ"],
		["Devanagari", "किताब", "नई किताबें"],
		["an emoji", "🎂", "order🎂today"],
		["two emoji", "🎂🎉", "party 🎂🎉🎈"],
		["a typographic apostrophe", "don't", "don’t forget"],
		["a dash typed as a hyphen", "9-5", "9–5"],
		["words in any order across lines", "milk buy", "buy\noat milk"],
		["joined words", "buy milk", "buymilk"],
		["a prefix", "dish", "dishwasher"],
		["the inside of a word", "wash", "dishwasher"],
		["one character", "x", "box"],
		["two characters", "q3", "Q3 plan"],
		["two Chinese characters", "开会", "明天开会讨论"],
		["a percent sign", "50%", "50% off"],
		["FTS operators", "OR NOT NEAR(", "not tea or near(by)"],
		["a quotation mark", '27"', '27" monitor'],
		["only punctuation", "...", "wait..."],
		[
			"every ASCII symbol",
			"!\"#$%&'()*+,-./:;<=>?@[\\]^_{|}~",
			"!\"#$%&'()*+,-./:;<=>?@[\\]^_{|}~",
		],
		["a lone hash in the text", "#", "room #4"],
		["a trailing hash", "c#", "learn C# basics"],
		["a hashtag in the text", "#idea", "#idea for later"],
		["a tag typed with its hash", "#err", { tagNames: ["errands"] }],
		["a tag with an accent", "cafe", { tagNames: ["café"] }],
		["a category name of two words", "side projects", { categoryName: "Side projects" }],
		[
			"words spread over title, text, tag and category",
			"sprint login q1 work",
			{ title: "Sprint", ocrText: "fix login", tagNames: ["q1"], categoryName: "Work" },
		],
		["the end of the longest text", "milk", `${"x".repeat(19_995)} milk`],
	])("finds %s", async (_kind, query, entry) => {
		expect(await classifyMatch(query, entry)).toEqual({ isExact: true, isClose: false });
	});
});

describe("close search", () => {
	it.each<Case>([
		["rn read for m", "milk", "buy rnilk"],
		["nn read for m", "milk", "nnilk"],
		["m read for rn", "corn", "sweet com"],
		["cl read for d", "desk", "tidy clesk"],
		["d read for cl", "clean", "dean the oven"],
		["vv read for w", "walk", "vvalk"],
		["w read for vv", "savvy", "sawy"],
		["1 read for l", "plumber", "call p1umber"],
		["l read for i", "milk", "mllk"],
		["0 read for o", "book", "b00k"],
		["5 read for s", "soup", "5oup"],
		["a symbol read for a letter", "milk", "mi|k"],
		["letters read for digits", "2015", "in 2O1S"],
		["a look-alike in a code", "b12", "vitamin bl2"],
		["a look-alike in the query", "p1umber", "plumber"],
		["several look-alikes in one word", "windows", "vv1ncl0vv5"],
		["a look-alike in a three-letter word", "gym", "gyrn at 6"],
		["a look-alike in a partly typed word", "plum", "p1umber"],
		["a look-alike inside a word", "washer", "dishvvasher"],
		["a split word", "dentist", "den tist at 4"],
		["a split short word", "milk", "(mi lk)"],
		["a word split twice", "appointment", "ap point ment"],
		["a word hyphenated across lines", "dentist", "den-\ntist"],
		["a split word with a look-alike", "plumber", "p1urn ber"],
		["a split telephone number", "07700900", "07700 900"],
		["a split code", "room101", "room 101"],
		["split Chinese characters", "开会讨论", "明天开会 讨论"],
		["a missing apostrophe", "don't", "dont forget"],
		["an extra hyphen", "email", "e-mail Sam"],
		["a hyphen read as a space", "follow-up", "follow up"],
		["a wrong letter", "passport", "renew pasaport"],
		["a wrong first letter", "kitchen", "hitchen"],
		["a wrong last letter", "kitchen", "kitcher"],
		["a missing letter", "budget", "budgt"],
		["an extra letter", "budget", "budgeet"],
		["swapped letters", "receipt", "reciept"],
		["a letter missing from the query", "budgt", "budget"],
		["a wrong letter in a partly typed word", "passpo", "pasaport"],
		["a wrong letter and a look-alike", "passport", "pasap0rt"],
		["a wrong Cyrillic letter", "молоко", "малоко"],
		["one misread word among exact ones", "buy 2 milk", "buy 2 rnilk"],
		["two misread words", "milk plumber", "rnilk\np1umber"],
		["a misread title", "milk", { title: "Buy rnilk" }],
		["a misread word beside a tag", "milk errands", { ocrText: "rnilk", tagNames: ["errands"] }],
		["a mistyped tag", "#erands", { tagNames: ["errands"] }],
		["a mistyped category", "recipies", { categoryName: "Recipes" }],
	])("finds %s", async (_kind, query, entry) => {
		expect(await classifyMatch(query, entry)).toEqual({ isExact: false, isClose: true });
	});
});

describe("neither search", () => {
	it.each<Case>([
		["an entry that lacks one word", "milk rent", "buy milk"],
		["a misread word when another is absent", "milk rent", "buy rnilk"],
		["a different three-letter word", "car", "cat food"],
		["a different four-letter word", "milk", "silk scarf"],
		["a different five-letter word", "house", "horse"],
		["a look-alike of two characters", "to", "t0"],
		["a look-alike inside a short word", "mall", "email"],
		["a different number", "2047", "room 2041"],
		["a different long number", "07700900123", "07700900128"],
		["digits that resemble the same letter", "2068", "2086"],
		["a different code", "invoice2047", "invoice2041"],
		["a number without its point", "1.25", "125"],
		["two short numbers", "1230", "12 30"],
		["a word that resembles a number", "100", "loo"],
		["a number that resembles a word", "boss", "8055"],
		["the ends of two words", "note", "no tea"],
		["a phrase of stop words as a split word", "meat", "call me at 5"],
		["two edits", "passport", "pasapert"],
		["a word that only begins alike", "spring", "sprinkle"],
		["a word split between title and text", "dentist", { title: "den", ocrText: "tist" }],
		["a percent sign as a wildcard", "50%", "500 off"],
		["an underscore as a wildcard", "a_b", "axb"],
		["an asterisk as a wildcard", "mil*", "milk"],
		["a trailing hash as optional", "c#", "learn c"],
		["a tag by a lone hash", "#", { tagNames: ["work"] }],
		["plain text by a tag query", "#errands", "errands"],
		["unvoiced kana", "かき", "かぎ"],
		["a Hangul syllable by its beginning", "가", "강"],
		["another Indic vowel", "कुल", "किल"],
		["another emoji", "🎂", "🎉"],
	])("finds %s", async (_kind, query, entry) => {
		expect(await classifyMatch(query, entry)).toEqual({ isExact: false, isClose: false });
	});
});
