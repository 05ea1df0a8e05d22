// Regenerate the files with `npm run images`.
import likedYou1 from './likedYou1.jpg';
import likedYou2 from './likedYou2.jpg';
import likedYou3 from './likedYou3.jpg';
import likedYou4 from './likedYou4.jpg';
import welcomeCenter from './welcomeCenter.jpg';
import welcomeLeft from './welcomeLeft.jpg';
import welcomeRight from './welcomeRight.jpg';

export const WELCOME_PORTRAITS = { left: welcomeLeft, center: welcomeCenter, right: welcomeRight };

/** Generic artwork: a free member's device never receives a liker's photo. */
export const LIKED_YOU_TILES = [likedYou1, likedYou2, likedYou3, likedYou4] as const;
