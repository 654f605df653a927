export const KANNADA_NAMES = {
  films: `KGF, Kantara, Toxic, KD The Devil, Vikrant Rona, 777 Charlie, Kabzaa, Billa Ranga Baasha, Bhairathi Ranagal, Su From So, Richard Anthony,
    Sapta Sagaradaache, Uttarakaanda, Kaatera, Bagheera`,
  makers: `Yogaraj Bhat, Hemanth M Rao, Hemanth Rao, Anup Bhandari, Santhosh Ananddram, Tharun Sudhir, Narthan, Duniya Suri, Simple Suni, R Chandru,
    AP Arjun, Jogi Prem, Girish Kasaravalli, Paramvah, PRK Productions, KRG Studios, Rockline Venkatesh`,
  stars: `Yash, Sudeep, Sudeepa, Kichcha, Kiccha, Darshan, Shivarajkumar, Shiva Rajkumar, Shivaraj Kumar, Shivanna, Puneeth, Rishab Shetty, Rakshit Shetty,
    Raj B Shetty, Upendra, Dhruva Sarja, Chiranjeevi Sarja, Golden Star Ganesh, Sriimurali, Srii Murali, Duniya Vijay, Dhananjaya, Daali, Yuva Rajkumar,
    Vinay Rajkumar, Prajwal Devaraj, Diganth, Darling Krishna, Sathish Ninasam, Ramesh Aravind, Ravichandran, Jaggesh, Anant Nag, Nikhil Kumaraswamy,
    Vijay Raghavendra, Rachita Ram, Sapthami Gowda, Radhika Pandit, Reeshma Nanaiah, Milana Nagaraj, Meghana Raj, Aditi Prabhudeva,
    Dhananjay, Nirup Bhandari, Dheekshith Shetty, Pruthvi Ambaar, Vasishta Simha, Ajai Rao, Sharan, Chikkanna, Vinod Prabhakar, Haripriya, Ragini Dwivedi`,
  associates: `Hombale, Prashanth Neel, Rukmini Vasanth, Ashika Ranganath, Srinidhi Shetty, Arjun Janya, Ajaneesh Loknath, Ravi Basrur, Charan Raj`,
};
