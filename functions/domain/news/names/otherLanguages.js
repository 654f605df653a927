export const BENGALI_NAMES = {
  films:
    'Feluda, Byomkesh, Kakababu, Eken, Mitin Mashi, Raghu Dakat, Khadaan, Projapoti, Bohurupi, Raktabeej, Dhumketu',
  makers: `Srijit, Kaushik Ganguly, Raj Chakraborty, Shiboprosad, Nandita Roy, Arindam Sil, Anjan Dutt, Aparna Sen, Goutam Ghose, Sandip Ray,
    Kamaleswar, Mainak Bhaumik, Atanu Ghosh, Dhrubo Banerjee, Joydeep Mukherjee, Suman Ghosh, SVF, Surinder Films, Windows Productions, Hoichoi`,
  stars: `Prosenjit, Dev Adhikari, Jeet, Abir Chatterjee, Anirban Bhattacharya, Anirban Chakrabarti, Ritwick Chakraborty, Ankush Hazra, Yash Dasgupta,
    Vikram Chatterjee, Soham Chakraborty, Rituparna, Subhashree, Koel Mallick, Mimi Chakraborty, Nusrat Jahan, Srabanti, Rukmini Maitra, Sohini Sarkar,
    Jaya Ahsan, Ishaa Saha, Idhika Paul, Koushani, Soumitra Chatterjee`,
  associates:
    'Dev, Parambrata, Jisshu, Saswata Chatterjee, Swastika Mukherjee, Paoli Dam, Raima Sen, Tota Roy, Anupam Roy',
};

export const MARATHI_NAMES = {
  films:
    'Sairat, Baipan Bhari Deva, Jhimma, Dharmaveer, Deool Band, Zapatlela, Navra Maza Navsacha, Raja Shivaji, Dashavatar',
  makers: `Nagraj Manjule, Ravi Jadhav, Kedar Shinde, Pravin Tarde, Digpal Lanjekar, Hemant Dhome, Paresh Mokashi, Sanjay Jadhav, Satish Rajwade,
    Mahesh Kothare, Planet Marathi`,
  stars: `Swapnil Joshi, Swwapnil Joshi, Subodh Bhave, Ankush Chaudhari, Ashok Saraf, Sachin Pilgaonkar, Bharat Jadhav, Siddharth Jadhav, Prasad Oak,
    Amey Wagh, Lalit Prabhakar, Siddharth Chandekar, Akash Thosar, Adinath Kothare, Rinku Rajguru, Sonalee Kulkarni, Prajakta Mali, Mukta Barve,
    Hruta Durgule, Umesh Kamat, Dilip Prabhavalkar`,
  associates: 'Mahesh Manjrekar, Sai Tamhankar, Amruta Khanvilkar, Priya Bapat, Ajay Atul',
};

export const PUNJABI_NAMES = {
  films:
    'Carry On Jatta, Jatt And Juliet, Sardaar Ji, Sardaarji, Ardaas, Chal Mera Putt, Qismat, Saunkan, Nikka Zaildar, Manje Bistre',
  makers:
    'Jagdeep Sidhu, Smeep Kang, Amberdeep Singh, Simerjit Singh, Vijay Kumar Arora, Humble Motion Pictures, White Hill, Rhythm Boyz, Omjee',
  stars: `Gippy Grewal, Ammy Virk, Amrinder Gill, Neeru Bajwa, Sargun Mehta, Binnu Dhillon, Gurnam Bhullar, Tarsem Jassar, Satinder Sartaaj,
    Parmish Verma, Dev Kharoud, Jassie Gill, Ranjit Bawa, Nimrat Khaira, Simi Chahal, Gurpreet Ghuggi, Jaswinder Bhalla, Himanshi Khurana, Babbu Maan`,
  associates: 'Sonam Bajwa, Shehnaaz Gill, Guru Randhawa',
};

export const GUJARATI_NAMES = {
  films: 'Hellaro, Chhello Divas, Chaal Jeevi Laiye, Vash Level, Jhamkudi, Umbarro',
  makers: 'Krishnadev Yagnik, Abhishek Jain, Vipul Mehta, Vijaygiri Bava',
  stars: `Malhar Thakar, Yash Soni, Siddharth Randeria, Hitu Kanodia, Hiten Kumar, Vikram Thakor, Aarohi Patel, Mitra Gadhvi, Kinjal Rajpriya,
    Raunaq Kamdar, Puja Joshi`,
  associates: 'Janki Bodiwala, Manasi Parekh, Deeksha Joshi',
};

export const BHOJPURI_NAMES = {
  films: 'Nirahua Hindustani',
  makers: 'Rajnish Mishra, Parag Patil, Nishant Ujjwal, Worldwide Records, Yashi Films',
  stars: `Khesari, Pawan Singh, Nirahua, Dinesh Lal Yadav, Amrapali Dubey, Aamrapali Dubey, Akshara Singh, Kajal Raghwani, Rani Chatterjee,
    Pradeep Pandey, Arvind Akela, Ritesh Pandey, Yash Kumar, Anjana Singh`,
  associates: 'Manoj Tiwari, Monalisa',
};
