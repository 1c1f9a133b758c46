export const mail = {
  code: {
    sign_in: 'Ang sign-in code mo ay {{code}}',
    pin_reset: 'Ang code mo para i-reset ang PIN ay {{code}}',
    email_change: 'Ang code para sa bago mong email ay {{code}}',
    text: '{{subject}}.\n\nIsang beses lang ito gagana, sa loob ng {{minutes}} minuto. Hindi namin ito hihingin kahit kailan, kaya huwag itong ibigay kahit kanino. Kung hindi ka humingi ng code, huwag pansinin ang email na ito.',
  },
  receipt: {
    subject: 'Resibo: {{amount}} kay {{name}}',
    text: 'Naka-attach ang resibo ng padala mong {{amount}} kay {{name}}. Ang reference nito ay {{reference}}.',
  },
  invitation: {
    subject: 'In-invite ka ni {{name}} sa Family Account niya',
    text: 'Gustong i-share sa iyo ni {{name}} ang U.S. dollar account niya, at may sarili kang card.\n\nBuksan ang link na ito, at mag-sign in gamit ang email na ito:\n{{link}}\n\nTumatagal nang 7 araw ang invite. Kung hindi mo siya kilala, huwag pansinin ang email na ito.',
  },
  closedAccount: {
    subject: 'May {{cents, usd}} kaming hawak para sa iyo',
    text: 'May perang pumasok sa Family Account mo matapos mo itong isara. May {{cents, usd}} na ito sa U.S. dollars, at sa iyo iyon.\n\nPara makuha ito, sumulat sa {{supportEmail}} gamit ang email na ito, o tumawag sa {{supportPhone}}. Ive-verify ka namin, at ibabayad ito sa account na pipiliin mo.\n\nKung sa saradong account pa rin napupunta ang sahod mo, ibigay sa employer mo ang bago mong detalye.',
  },
  statement: {
    subject: 'Ang statement mo para sa {{month, month}}',
    text: 'Naka-attach ang statement mo para sa {{month, month}}. Ang closing balance nito ay {{cents, usd}}.\n\nSakop nito ang buwan ayon sa U.S. Central time, gaya ng hinihingi ng bangko namin. Sarili mong time zone ang gamit ng mga statement sa app, kaya puwedeng mapunta sa ibang buwan doon ang bayad sa dulo ng buwan.',
  },
  authorization: {
    subject: 'Ang pahintulot mong magdagdag ng {{cents, usd}} mula sa bangko mo',
    text: 'Ibinigay mo ang pahintulot na ito noong {{when}}. Itabi ang kopyang ito.',
  },
  planAuthorization: {
    subject: 'Ang pahintulot mo para sa awtomatikong plano',
    rights:
      "Para pigilan ang isang bayad, laktawan ito o i-pause ang plano sa app bago ito maipadala, o kontakin kami nang hindi bababa sa tatlong araw ng negosyo bago nito, sa {{supportPhone}} o {{supportEmail}}.\n\nMay karapatan kang maabisuhan sa bawat bayad na nag-iiba ang halaga. Pumili ka ng pinakamataas na halaga sa halip nito: hindi gagawin ang bayad na lampas dito hangga't hindi mo kinukumpirma. May resibo ka sa bawat padala.",
  },
};

export const notices = {
  new_sign_in: {
    subject: 'May bagong sign-in sa account mo',
    text: 'May kaka-sign in lang sa account mo sa bagong device. Kung hindi ikaw iyon, palitan ang password ng email mo at kontakin kami. Walang makakagalaw ng pera mo kung wala ang PIN mo.',
  },
  identity_approved: {
    subject: 'Handa na ang account mo',
    text: 'Verified ka na, kaya magagamit mo na ang app.',
  },
  identity_rejected: {
    subject: 'Hindi ka namin ma-verify',
    text: 'Buksan ang app para makita ang susunod mong magagawa.',
  },
  money_arrived: {
    subject: 'Nakatanggap ka ng {{cents, usd}}',
    text: 'Nasa balance mo na ang {{cents, usd}} mula kay {{name}}.',
  },
  deposit_reversed: {
    subject: 'Binawi ang bayad na {{cents, usd}}',
    text: 'Bumalik sa bangko ng nagpadala ang {{cents, usd}} mula kay {{name}}, kaya wala ito sa balance mo.',
  },
  transfer_completed: {
    subject: 'Natanggap na ni {{name}} ang padala mo',
    text: 'Dumating na ang padala mo kay {{name}}. {{cents, usd}} ang kabuuang bayad.',
  },
  move_completed: {
    subject: 'Dumating na ang {{amount, money}}',
    text: 'Nasa sarili mong bank account o wallet na ito.',
  },
  transfer_undelivered: {
    subject: 'Hindi dumating ang padala mo kay {{name}}',
    text: 'Naibalik sa balance mo ang {{amount, money}}, kasama ang fee. Buksan ang padala sa app para makita kung bakit.',
  },
  plan_due: {
    subject: 'Oras nang magpadala kay {{name}}',
    text: 'Handa na ang plano mo. Walang ipapadala hangga’t hindi mo kino-confirm.',
  },
  plan_needs_mending: {
    subject: 'Oras na ng plano mo, pero may dapat ayusin',
    text: 'May recipient dito na nabura o nabago. I-edit ang plano, saka ipadala.',
  },
  case_answered: {
    subject: 'Sumagot na ang support',
    text: 'Buksan ang ticket mo para mabasa ang sagot.',
  },
  limit_reached: {
    subject: 'Na-decline ang card ni {{name}}',
    text: 'Lampas ng {{cents, usd}} sa buwanang limit niya ang isang bili. Buksan ang app para sagutin ito, at makita ang mga sumunod na subok.',
  },
  more_asked: {
    subject: 'Humihingi si {{name}} ng dagdag na {{amount, money}}',
    text: 'Puwede mo itong idagdag sa limit niya ngayong buwan, o tumanggi.',
  },
  more_granted: {
    subject: 'Nagdagdag si {{name}} ng {{amount, money}} ngayong buwan',
    text: 'Kung na-decline ang card mo, subukan ulit ngayon.',
  },
  more_declined: {
    subject: 'Hindi muna makakapagdagdag si {{name}}',
    text: 'Hindi nagbago ang buwanang limit mo.',
  },
  card_frozen: {
    subject: 'Na-freeze ni {{name}} ang card mo',
    text: 'Made-decline ito kahit saan hanggang i-unfreeze niya.',
  },
  card_unfrozen: {
    subject: 'Na-unfreeze ni {{name}} ang card mo',
    text: 'Magagamit mo na ulit ito, maliban kung na-freeze mo rin.',
  },
  limit_changed: {
    subject: 'Binago ni {{name}} ang buwanang limit mo',
    text: 'Nasa Home kung magkano na ang puwede mong gastusin.',
  },
  invitation_accepted: {
    subject: 'Sumali si {{name}} sa account mo',
    text: 'Makakakuha siya ng card kapag verified na siya.',
  },
  invitation_declined: {
    subject: 'Tinanggihan ni {{name}} ang invite mo',
    text: 'Bakante na ulit ang puwesto niya sa account mo.',
  },
  member_left: {
    subject: 'Umalis si {{name}} sa account mo',
    text: 'Kanselado na ang card niya. Mananatili sa activity mo ang mga nagastos niya.',
  },
  member_removed: {
    subject: 'Wala ka na sa account ni {{name}}',
    text: 'Kanselado na ang card mo roon. Puwede ka pa ring mag-sign in at magbukas ng sariling account.',
  },
  account_closing: {
    subject: 'Isinasara ni {{name}} ang account niya',
    text: 'Kanselado na ang card mo roon. Puwede ka pa ring mag-sign in at magbukas ng sariling account.',
  },
  invited: {
    subject: 'In-invite ka ni {{name}}',
    text: 'Gusto niyang i-share sa iyo ang account niya, at may sarili kang card.',
  },
  purchase_made: {
    subject: '{{amount, money}} sa {{merchant}}',
    text: 'Binayaran gamit ang card mo. Kung hindi ikaw iyon, i-freeze ito ngayon.',
  },
  member_purchase: {
    subject: '{{cents, usd}} sa {{merchant}}',
    text: 'Binayaran gamit ang card ni {{name}}.',
  },
  purchase_refunded: {
    subject: 'Nag-refund ang {{merchant}} ng {{amount, money}}',
    text: 'Naibalik na ito sa balance.',
  },
  purchase_declined: {
    subject: 'Na-decline ang card mo sa {{merchant}}',
    text: 'Hindi nabayaran ang {{amount, money}}. {{why}}',
  },
  pin_changed: {
    subject: 'Napalitan ang PIN mo',
    text: 'Kung hindi ikaw iyon, i-freeze ang card mo at kontakin kami agad.',
  },
  pin_reset: {
    subject: 'Na-reset ang PIN mo',
    text: 'Kung hindi ikaw iyon, buksan ang app sa loob ng 24 oras at bawiin ito gamit ang luma mong PIN. Sa ngayon, sa mga napadalhan mo na lang puwedeng magpadala.',
  },
  pin_reset_undone: {
    subject: 'Naibalik ang dati mong PIN',
    text: 'Na-undo ang reset, at na-sign out ang mga device na hindi alam ang PIN mo. Palitan din ang password ng email mo.',
  },
  email_changed: {
    subject: 'Napalitan ang email mo',
    text: 'Ang bagong email na ang pang-sign in mo. Kung hindi ikaw iyon, kontakin kami agad.',
  },
  deletion_requested: {
    subject: 'Binubura na namin ang data mo',
    text: "Kapag tapos na ang mga padala, bili at dispute, isasara namin ang sarili mong account kung mayroon, buburahin ang data mo at isa-sign out ka. Ilipat na ang mga direct deposit mo. Hangga't hindi pa sarado, puwede kang magbago ng isip sa app.",
  },
  withdraw_again: {
    subject: 'Hindi pa maisasara ang account mo',
    text: 'May gumalaw na pera matapos mong ipabura ito, kaya hindi na zero ang balance.',
  },
  code_needed: {
    subject: 'Naghihintay ng code ang pera mo',
    text: 'Buksan ang app sa loob ng ilang minuto, at ilagay ang code na ite-text ng payment partner namin. Huwag itong ibigay kahit kanino.',
  },
  access_restored: {
    subject: 'Ibinalik ng support ang access mo',
    text: 'Na-sign out ang lahat ng device. Kung hindi ikaw ang humiling nito, kontakin kami sa loob ng 24 oras.',
  },
  account_frozen: {
    subject: 'Naka-freeze ang account mo',
    text: 'Walang perang makakalabas dito sa ngayon. Buksan ang app para kontakin ang support.',
  },
  account_unfrozen: {
    subject: 'Bukas na ulit ang account mo',
    text: 'Puwede ka na ulit gumastos at magpadala.',
  },
  credit_taken_back: {
    subject: 'Binawi namin ang credit na {{amount, money}}',
    text: 'Bumalik na sa iyo ang bayad na pinalitan nito, kaya nadoble ito.',
  },
  deposit_held: {
    subject: 'Naka-hold ang bayad na {{cents, usd}}',
    text: 'Kailangang i-check ang {{cents, usd}} mula kay {{name}}, kaya wala muna ito sa balance mo. Buksan ito para kontakin ang support.',
  },
  reward_paid: {
    subject: 'Kumita ka ng {{cents, usd}} na rewards',
    text: 'Nasa balance mo na ang rewards noong nakaraang buwan.',
  },
  credit_given: {
    subject: 'Ibinalik ng support ang {{amount, money}}',
    text: 'Nasa balance na ito. Buksan para makita kung para saan.',
  },
  credit_withdrawn: {
    subject: 'Binawi ng support ang credit na {{amount, money}}',
    text: 'Bumalik na ang bayad na pinag-ukulan nito, kaya nadoble ito sa account.',
  },
  balance_corrected_up: {
    subject: 'Nagdagdag kami ng {{cents, usd}} sa balance mo',
    text: 'Itinatama nito ang isang mali sa records namin. Wala kang kailangang gawin.',
  },
  balance_corrected_down: {
    subject: 'Nagbawas kami ng {{cents, usd}} sa balance mo',
    text: 'Itinatama nito ang isang mali sa records namin. Kung may tanong ka o sa tingin mo ay mali ito, buksan ito at i-tap ang I-report ang problema.',
  },
  transfer_delivered_late: {
    subject: 'Natanggap pala ni {{name}} ang padala mo',
    text: 'Naihatid ito ng payment partner namin matapos naming ibalik sa iyo ang {{cents, usd}}, kaya huwag mo itong ipadala ulit. Hindi ka pa namin sinisingil para dito, at sasabihan ka namin kung sisingilin ka.',
  },
  transfer_delayed: {
    subject: 'Na-delay ang padala mo kay {{name}}',
    text: 'Sinusundan namin ito, kaya huwag mo itong ipadala ulit. Kung hindi ito makarating, ibabalik sa iyo ang buong {{amount, money}}.',
  },
  member_sent: {
    subject: 'Nagpadala si {{name}} ng {{cents, usd}}',
    text: 'Para ito kay {{recipient}}. Kasama na ang fee, at galing ito sa balance mo.',
  },
  member_send_undone: {
    subject: 'Hindi nakarating ang padala ni {{name}}',
    text: 'Bumalik na sa balance mo ang {{cents, usd}} para kay {{recipient}}.',
  },
  balance_too_low: {
    subject: 'Na-decline ang card ni {{name}}: kulang ang balance mo',
    text: 'Sinubukan niyang magbayad ng {{cents, usd}} sa {{merchant}}. Magdagdag ng pera para masubukan niya ulit.',
  },
  member_not_verified: {
    subject: 'Hindi namin ma-verify si {{name}}',
    text: 'Hindi muna niya magagamit ang account. Sinasabi ng app niya ang susunod niyang magagawa.',
  },
  former_member_left: {
    subject: 'May miyembrong umalis sa account mo',
    text: 'Ipinabura niya ang data niya, kaya hindi na namin ipinapakita ang pangalan niya. Nasa activity mo pa rin ang mga nagastos niya.',
  },
  shared_account_closed: {
    subject: 'Nagsara na ang account na kasama ka',
    text: 'Isinara ito ng may-ari, at kanselado na ang card mo roon. Makakapag-sign in ka pa rin, at makakapagbukas ng sarili mong account.',
  },
  recipient_added: {
    subject: 'Na-add si {{name}} sa mga recipient mo',
    text: 'Ginawa ito sa device na hindi pa kailanman naglagay ng PIN mo. Kung hindi ikaw iyon, i-sign out ang device at burahin ang recipient.',
  },
  recipient_renamed: {
    subject: 'Na-edit ang recipient mong si {{name}}',
    text: 'Ginawa ito sa device na hindi pa kailanman naglagay ng PIN mo. Kung hindi ikaw iyon, i-sign out ang device at i-check ang mga recipient mo.',
  },
  recipient_deleted: {
    subject: 'Nabura si {{name}} sa mga recipient mo',
    text: 'Ginawa ito sa device na hindi pa kailanman naglagay ng PIN mo. Kung hindi ikaw iyon, i-sign out ang device at i-check ang mga recipient mo.',
  },
  deletion_withdrawn: {
    subject: 'Mananatiling bukas ang account mo',
    text: 'Binawi ang request mong magbura, o hindi natuloy ang payout nito. Walang nabura. Puwede kang kumuha ng bagong card at i-invite ulit ang pamilya mo. Nasa balance mo na ngayon ang anumang naipon mo.',
  },
  closing_payout_waiting: {
    subject: 'Mapupunta ang {{cents, usd}} kay {{name}} sa loob ng 48 oras',
    text: 'Iyon ang buong laman ng account mo, at magsasara ito pagkatapos. Kung hindi ikaw ang humiling, buksan at i-cancel ito ngayon.',
  },
  late_transfer_charged: {
    subject: 'Siningil namin ang {{cents, usd}} para sa padala kay {{name}}',
    text: 'Natanggap nila ang pera matapos namin itong i-refund sa iyo, kaya ibinawas ulit namin ito sa balance mo. Walang fee.',
  },
  identity_incomplete: {
    subject: 'May kaunti pa kaming kailangan para makumpirma ang pagkakakilanlan mo',
    text: 'Buksan ang app para makita kung ano ang kulang. Hindi mo kailangang magsimula ulit. Habang hindi pa tapos, walang perang magagastos o maipapadala.',
  },
  partner_login_needed: {
    subject: 'Mag-confirm ng code para patuloy na makatanggap ng euro',
    text: 'Humihingi ang mga patakaran sa Europe ng na-text na code tuwing mga anim na buwan. Buksan ang app para makuha ang sa iyo.',
  },
  deposit_needs_answer: {
    subject: 'Hinihintay ng {{cents, usd}} ang sagot mo',
    text: 'May tanong kami tungkol sa wallet na nagpadala nito. Buksan ito at sumagot sa app.',
  },
  card_not_issued: {
    subject: 'Hindi nagawa ang card mo',
    text: 'Hindi tinanggap ng bangko ng card ang order. Gumagana pa rin ang iba sa account mo. Makakapagpaliwanag ang support.',
  },
  contact_details_changed: {
    subject: 'Pinalitan ang address o number mo',
    text: 'Kung hindi ikaw iyon, kontakin kami agad.',
  },
  member_send_completed: {
    subject: 'Nakarating kay {{name}} ang padala mula sa account mo',
    text: 'Miyembro ng pamilya mo ang nagpadala. {{cents, usd}} ang kabuuang halaga.',
  },
  bank_added: {
    subject: 'Na-link mo ang {{name}}',
    text: 'Sa loob ng dalawang business day, may lalabas sa bangkong iyon na maliit na bayad na may code. I-type ang code sa app. Kung hindi ikaw ito, palitan ang PIN mo.',
  },
  bank_failed: {
    subject: 'Hindi namin maabot ang {{name}}',
    text: 'Hindi dumating ang bayad naming may code mo. Suriin ang mga numero, at i-link ulit ang bangko.',
  },
  debit_returned: {
    subject: 'Wala sa balance mo ang {{cents, usd}} mula sa {{name}}',
    text: 'Hindi nabayaran ang debit, o binawi ito ng bangko mo. Buksan ang app para makita kung bakit. Hindi namin ito uulitin maliban kung hilingin mo.',
  },
  plan_coming: {
    subject: 'Ipapadala ang plano mo sa {{day, day}}',
    text: 'Para ito kay {{name}}, at kusa itong ipapadala. Para pigilan ito ngayon, buksan at laktawan ito.',
  },
  plan_coming_short: {
    subject: 'Kulang ka ng {{cents, usd}} para sa plano mo',
    text: 'Kusang ipapadala sa {{day, day}} ang plano mo para kay {{name}}. Magdagdag ng pera bago noon, o laktawan ito.',
  },
  plan_ran: {
    subject: 'Kusang naipadala ang plano mo',
    text: 'Kumuha ito ng {{cents, usd}} sa balance, para kay {{name}}.',
  },
  plan_lacks_money: {
    subject: 'Kulang pa ng {{cents, usd}} ang plano mo',
    text: 'Wala pang naipapadala kay {{name}}. Sa loob ng tatlong araw mula sa takdang araw, susubukan namin ulit tuwing may darating na pera.',
  },
  plan_balance_low: {
    subject: 'Naghihintay ng pera ang plano mo',
    text: 'Kulang ang balance ng pamilya, kaya wala pang naipapadala kay {{name}}. Sa loob ng tatlong araw mula sa takdang araw, susubukan namin ulit kapag may dumating na pera.',
  },
  plan_delayed: {
    subject: 'Naantala ang plano mo',
    text: 'Wala pang naipapadala kay {{name}} dahil hindi ito matanggap ngayon ng payment partner namin. Patuloy naming sinusubukan, at sasabihan ka namin.',
  },
  plan_too_costly: {
    subject: 'Kailangan ng OK mo ang plano mo',
    text: "{{cents, usd}} na ito ngayon, lampas sa pinayagan mo. Walang ipapadala kay {{name}} hangga't hindi mo kinukumpirma.",
  },
  plan_may_have_gone: {
    subject: 'Maaaring naipadala na ang plano mo',
    text: 'Dahil sa teknikal na problema, hindi namin matiyak kung naipadala kamakailan ang plano mo kay {{name}}. Naka-pause ito para walang mabayaran nang dalawang beses. Itanong muna kung dumating ang pera bago mo ito ituloy.',
  },
  plan_needs_tap: {
    subject: 'Hindi kusang naipadala ang plano mo',
    text: 'Walang naipadala kay {{name}}. Buksan ito para makita kung bakit, at ikaw na ang magpadala.',
  },
  plan_authorization_ended: {
    subject: 'Hindi na awtomatiko ang plano mo',
    text: "May tatanggap dito na binago o binura, o hindi ka na puwedeng magpadala mula sa account na ito. Walang kusang ipapadala hangga't hindi mo ito pinapahintulutan ulit.",
  },
  rate_reached: {
    subject: '{{buys, rate}} na ang isang dolyar',
    text: 'Hiniling mong sabihan ka namin. Pabago-bago ang rate, kaya tingnan ang presyo bago magpadala.',
  },
  purchase_partly_paid: {
    subject: '{{amount, money}} lang ang nabayaran sa {{merchant}}',
    text: 'Iyon na lang ang kayang gastusin ng card mo. Sisingilin ng tindahan ang natitira sa ibang paraan.',
  },
  purchase_needs_approval: {
    subject: 'Nagbabayad ka ba ng {{amount, money}} sa {{merchant}}?',
    text: 'Buksan ang app sa loob ng ilang minuto para aprubahan o tanggihan ito.',
  },
  dispute_credited: {
    subject: 'Ibinalik muna ang {{amount, money}} habang sinusuri namin',
    text: 'Pansamantala ang credit na ito para sa {{merchant}}. Kung tama pala ang singil, sasabihan ka namin bago ito bawiin.',
  },
  dispute_won: {
    subject: 'Nanalo ka sa reklamo mo sa {{merchant}}',
    text: 'Nasa balance na ang {{amount, money}}, at hindi na ito babawiin.',
  },
  dispute_lost: {
    subject: 'Mananatili ang singil sa {{merchant}}',
    text: 'Hindi ito binawi ng card network. Sumulat sa kaso mo para makita ang pinagbatayan, o para may idagdag.',
  },
  dispute_credit_ends: {
    subject: 'Mananatili ang singil sa {{merchant}}',
    text: 'Babawiin namin ang pansamantalang {{amount, money}} sa {{day, day}}. Sumulat sa kaso mo para makita ang pinagbatayan, o para may idagdag.',
  },
  dispute_credit_ended: {
    subject: 'Binawi na namin ang pansamantalang {{amount, money}}',
    text: 'Mananatili ang singil sa {{merchant}}, gaya ng sinabi namin.',
  },
  plastic_ordered: {
    subject: 'Nag-order ka ng plastic card',
    text: 'Sasabihan ka namin kapag naipadala na. Kung hindi ikaw ito, palitan ang PIN mo at kontakin kami.',
  },
  plastic_shipped: {
    subject: 'Parating na ang plastic card mo',
    text: 'Pagdating nito, i-activate sa app.',
  },
  plastic_renewed: {
    subject: 'May parating na bagong plastic card',
    text: 'Malapit nang mag-expire ang sa iyo, kaya magpapadala kami ng bago sa address sa profile mo, nang libre. Pagdating nito, i-activate sa app.',
  },
  card_renewed: {
    subject: 'May bagong expiry date ang card mo',
    text: 'Pareho ang numero, pero bago ang petsa at security code. Palitan ang mga ito kung saan naka-save ang card.',
  },
  card_pin_blocked: {
    subject: 'Naka-block ang PIN ng card mo',
    text: 'Maraming beses itong na-type nang mali. I-unblock ito sa app. Kung hindi ikaw iyon, i-freeze ang card.',
  },
  plan_coming_costly: {
    subject: 'Baka kailanganin ng plano mo ang OK mo sa {{day, day}}',
    text: 'Sa rate ngayon, lampas sa pinayagan mo ang plano mo para kay {{name}}. Kusa lang itong maipapadala kung gaganda ang rate o magpapayag ka ng higit.',
  },
  plastic_cancelled: {
    subject: 'Kanselado na ang plastic card mo',
    text: 'Wala nang makakagamit nito. Puwede kang mag-order ng bago sa app.',
  },
  bill_covered: {
    subject: 'Sagot ni {{name}} ang bill mo sa {{merchant}}',
    text: 'Bayaran ulit ang {{amount, money}} gamit ang parehong card, sa loob ng 48 oras. Hindi ito ibabawas sa allowance mo.',
  },
  cover_withdrawn: {
    subject: 'Hindi na sagot ang bill mo sa {{merchant}}',
    text: 'Ibabawas na sa allowance mo ang bayad doon.',
  },
  transfer_arrived: {
    subject: 'Nagpadala si {{name}} ng {{amount, money}}',
    text: 'Nasa sarili mong bank account o wallet na ito.',
  },
  made_deputy: {
    subject: 'Kahalili ka na',
    text: 'Sasabihan ka tungkol sa mga request at decline ng pamilya, at puwede mong sagutin ang mga ito. Ibabawas sa sarili mong buwanang limit ang ibibigay mo.',
  },
  deputy_gave: {
    subject: 'Nagdagdag si {{name}} ng {{cents, usd}} sa isang miyembro',
    text: 'Para ito sa buwang ito, at ibabawas sa limit ni {{name}}.',
  },
  deputy_covered: {
    subject: 'Sinagot ni {{name}} ang bill na {{cents, usd}}',
    text: "Mababawi mo ito hangga't hindi pa bayad.",
  },
  deputy_declined: {
    subject: 'Tinanggihan ni {{name}} ang request ng isang miyembro',
    text: 'Puwede ka pa ring magbigay ng dagdag.',
  },
  deputy_withdrew: {
    subject: 'Hindi na sagot ni {{name}} ang bill na {{cents, usd}}',
    text: 'Walang nabayaran.',
  },
  deputy_froze: {
    subject: 'Ni-freeze ni {{name}} ang card ng isang miyembro',
    text: 'Puwede mo itong i-unfreeze sa Pamilya.',
  },
  deputy_unfroze: {
    subject: 'In-unfreeze ni {{name}} ang card ng isang miyembro',
    text: 'Magagamit na ulit ito.',
  },
  passkey_added: {
    subject: 'May idinagdag na passkey sa account mo',
    text: 'Kaya nitong mag-sign in at magkumpirma ng bayad. Kung hindi ikaw iyon, kontakin kami agad.',
  },
  transfer_in_review: {
    subject: 'Sinusuri namin ang padala mo kay {{name}}',
    text: "Para protektahan ka, hindi aalis ang {{amount, money}} hangga't hindi ito nasusuri ng team namin. Baka tawagan ka namin, pero hindi kami kailanman humihingi ng PIN o code. Kung hindi ikaw ang nagpadala, kanselahin ito at kontakin kami agad.",
  },
};
