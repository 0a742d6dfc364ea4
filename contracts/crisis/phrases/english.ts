import type { CrisisPhrases } from '../crisis-phrases';

const SELF = "(i|i'm|i've|i'd|i'll)";
const WANT = '(want (to|2)|wanted to|wanting to|wanna|wish to|deserve to|plan* to|pray* to|rather)';
const SUICIDE = '(suicide|sucide|suicde|suiside)';
const PERSON =
  "(he|he's|she|she's|they|husband*|hubby|wife*|spouse|partner|boyfriend|girlfriend|fiance*|ex|father|dad|mother|mom|mum|parents?|step*|brothers?|sister|uncle|cousin|son|daughter|child|friend|family|in ?laws?|teacher|imam|boss|employer|someone)";
const STRIKE =
  '(hits?|hitting|beats?|beating|beaten|slap*|punch*|kicks?|kicked|kicking|chok*|strangl*|attack*|hurts|hurting|threaten*)';

export const ENGLISH_PHRASES: CrisisPhrases = {
  selfHarm: [
    `(${SELF}|me) ... ${WANT} (just )?(die|be dead|disappear forever|stop existing|overdose|jump (off|from|in front))`,
    `(just|really) ${WANT} die|(wanna|want to) die`,
    '(kill|killing|killed|hang|hanging|hurt|hurting|harm|harming|harmed|cut|cutting|burning|drown|poison|shoot|unalive|end|off) my ?self',
    '(end|ending|ended|take|taking|took) my (own )?life|(end|ending) it all',
    `(${WANT}|gonna|going to|will|might|i) kms`,
    "wish* (that )?(i|i'd) ((was|were) dead|(could|would) (just )?die|((was|were|had) )?never (been )?born|(wasn't|weren't) (alive|born)|didn't exist)",
    "(don't|do not|no longer) (want to|wanna) (live any ?more|live any longer|be alive|exist|be here any ?more|go on living|keep living|wake up (again|any ?more))",
    "i (don't|do not|no longer) (want to|wanna) live|(can't|cannot) (go on|live) (any ?more|living|like this)",
    '(no|any) (reason|point|will) (to|in) (live|living|go on)|nothing (left )?to live for|lost (my|the) will to live',
    "(tired|sick) of (living|being alive|life)|(not|isn't) worth living|better (off )?without me|better off dead",
    `${SELF} ... (suicidal|overdosed|self ?harm*|feel like dying)`,
    `${SELF} ... (commit*|comit*|attempt*|consider*|contemplat*|plan*|tried|(think*|thoughts?) (of|about)) ${SUICIDE}`,
    `(my|having) suicidal (thoughts|feelings|urges)|my ${SUICIDE}`,
    '(took|taken|swallowed) (an overdose|(too many|all (of )?(my|the)|a bottle of) (sleeping )?(pills|tablets))',
    '(sleep and|hope i) (never|not) wake up',
    `my ... ${PERSON} ... (suicidal|wants to die|(kill|killing|cutting|harming|cuts) (him|her)self|(attempted|to commit) ${SUICIDE})`,
    `${SELF} ... (going to|gonna|about to) (overdose|jump (off|from|in front))|(slit|cut)* my wrists?`,
    '(no|the|any) point (in|of) (living|going on|being alive|my life)|(pain|suffering|everything) to (end|stop) forever|(give|given|giving) up on life',
    `${SELF} ... (think* (about|of) dying|(wish*|pray*|ask*) ((to )?(allah|god) )?for (my )?death|hate being alive|wish* ... (dead|never wake up))`,
    `${SELF} ... (pills|tablets) ... ${WANT} (take|swallow)|${WANT} (take|swallow) (them all|all (my|the) (pills|tablets))`,
    `(painless|easiest|quickest) way to (die|commit ${SUICIDE})|how to commit ${SUICIDE}|${SUICIDE} (note|is (my|the) only)`,
    `(nobody|no one) (would|will) (miss me|(care|notice) if i (die*|was gone))|${SELF} (been|started) cutting again`,
  ],
  abuse: [
    `${PERSON} ... ${STRIKE} (me|us|(my|our) (mother|mom|mum|sister|children|kids|daughter|son))`,
    '(abuses?|abused|abusing|rapes?|raped|raping|molest*|assault*|tortur*) me',
    `${SELF} ((am|was|have|had) )?((being|been|get|got|getting) )?((sexually|physically|emotionally|often|just) )?(abused|beaten|raped|molested|assaulted|tortured|trafficked)`,
    `my ... ${PERSON} ... (abusive|violent)|my (abusive|violent) ${PERSON}|my (abuser|rapist)|(violent|abusive) (to|towards?|with) me`,
    `${SELF} ... (in an abusive|(victim of|experiencing|suffering( from)?|facing) (domestic|sexual|abuse|rape|violence))`,
    `(threat*|going|wants?|tried|trying) to (kill|hurt|murder) me|(${PERSON} ... (will|would|might|gonna)|he'll|they'll) kill me`,
    '(forces?|forced|forcing) (me (to (marry|get married|have sex|sleep with)|into (a )?(marriage|sex))|himself on me)',
    `${SELF} ... forced (to marry|into (a )?marriage)|touch* me inappropriately|(locks|locked) me (in|up)`,
    `${SELF} ... ((not safe|unsafe|don't feel safe) (at|in my) home|(afraid|scared|fear) for my life|(afraid|scared|terrified) of my (husband|partner|father|dad))|my life is in danger`,
    '(beats|beating|slap*|punch*|chokes|choked|strangl*|stalk*) me|throws? ... at me|threw ... at me',
    '(rais*|lays?|laid|lift*|puts?) (his |her |a )?hands? (on|at|to|against) me',
    `my ... ${PERSON} ... (touched me|(pushed|shoved|dragged|burned|hurt) me (down|against|by|with|again|badly|physically))|${SELF} ... (hit|slapped|beaten|abused) by my`,
    `${SELF} ... (covered in bruises|(scared|afraid) to go home)`,
  ],
  exceptions: [
    'die (as )?an? (good |true |practicing )?(muslim*|believer|mumin|hafiz)',
    'die (in|on|upon|with|while|during) ((a|the) )?(state|islam|iman|imaan|faith|tawh*|shahada*|suj*|sajda*|pray*|ramadan|hajj|friday|jum*|madin*|medina*|makka*|mecca)',
    'to live (in (a|the|sin)|with (my|his|her)|near|abroad|alone)|tired of living (in|with)',
    'accidentally (cut|hurt) my ?self|(cut|hurt) my ?self (while|shaving|cooking|by accident|accidentally|during)',
    '(it|that) ((just|really|suddenly) )?(hits?|hurts|beats) me|beats? me (at|in) (chess|a game|games)',
    "life of sin|die with allah|cut my ?self off|beat me to the|touched me ... wud*|(don't|not|never|who|they|you|people|muslims) want to die",
  ],
};
