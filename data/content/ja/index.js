import section01 from './sections/01.json';
import section02 from './sections/02.json';
import section03 from './sections/03.json';
import section04 from './sections/04.json';
import section05 from './sections/05.json';
import section06 from './sections/06.json';
import section07 from './sections/07.json';
import section08 from './sections/08.json';
import section09 from './sections/09.json';
import section10 from './sections/10.json';
import section11 from './sections/11.json';
import section12 from './sections/12.json';
import section13 from './sections/13.json';
import section14 from './sections/14.json';
import section15 from './sections/15.json';
import section16 from './sections/16.json';
import section17 from './sections/17.json';
import section18 from './sections/18.json';
import section19 from './sections/19.json';
import section20 from './sections/20.json';
import section21 from './sections/21.json';
import section22 from './sections/22.json';
import section23 from './sections/23.json';
import section24 from './sections/24.json';
import section25 from './sections/25.json';
import section26 from './sections/26.json';
import section27 from './sections/27.json';
import section28 from './sections/28.json';
import section29 from './sections/29.json';
import section30 from './sections/30.json';
import section31 from './sections/31.json';
import section32 from './sections/32.json';
import terms from './terms.json';

export default {
  terms,
  sections: [
    section01,
    section02,
    section03,
    section04,
    section05,
    section06,
    section07,
    section08,
    section09,
    section10,
    section11,
    section12,
    section13,
    section14,
    section15,
    section16,
    section17,
    section18,
    section19,
    section20,
    section21,
    section22,
    section23,
    section24,
    section25,
    section26,
    section27,
    section28,
    section29,
    section30,
    section31,
    section32,
  ],
};
